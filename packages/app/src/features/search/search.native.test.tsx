import { screen } from "@testing-library/react-native";
import { links } from "@/navigation/links";
import { newWiki, openApp, press, type } from "@/testing/open-app";

test("acceptance check 7: search", async () => {
  const wiki = await newWiki();
  await wiki.add("Backups", { body_md: "Retention matters." });
  await wiki.add("Retention policy", { parent_id: await wiki.add("Legal") });
  await openApp(links.tree(wiki.id), wiki.owner);
  await press("Search");
  await type("Search titles and text", "retention");
  await screen.findByText("Title matches");
  expect(screen.getAllByRole("link")[0]).toHaveTextContent(
    /^Retention policy.*Field Notes \/ Legal/,
  );
  await press(/^Retention policy/, "link");
  expect(await screen.findByRole("heading", { name: "Retention policy" })).toBeOnTheScreen();
});

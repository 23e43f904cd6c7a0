import { screen } from "@testing-library/react-native";
import { links } from "@/navigation/links";
import { newWiki, openApp, press } from "@/testing/open-app";

test("Check wiki opens from the wiki's menu, and a finding opens its page", async () => {
  const wiki = await newWiki();
  await wiki.add("Trip", {
    body_md: "Leave at dawn.\n\nSee [[Packing list]] and [the map](attachment:f00000000000).",
  });
  await openApp(links.tree(wiki.id), wiki.owner);
  await press(/wiki menu/);
  await press("Check wiki", "menuitem");
  expect(await screen.findByText("Broken links (1)")).toBeOnTheScreen();
  expect(screen.getByText("Missing files (1)")).toBeOnTheScreen();
  await press(/\[\[Packing list\]\] is not linked to a page/);
  expect(await screen.findByText("Leave at dawn.")).toBeOnTheScreen();
});

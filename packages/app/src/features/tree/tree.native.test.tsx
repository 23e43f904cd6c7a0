import { screen, waitFor } from "@testing-library/react-native";
import { links } from "@/navigation/links";
import { closeApp, newWiki, openApp, press } from "@/testing/open-app";

test("a branch opens, follows an agent's edits, and is still open after a restart", async () => {
  const wiki = await newWiki();
  const agent = await wiki.connectAgent();
  const parent_id = await wiki.add("Projects");
  await wiki.add("Atlas", { parent_id });
  await openApp(links.tree(wiki.id), wiki.owner);
  await screen.findByRole("link", { name: "Projects, 1 subpage" });
  expect(screen.queryByText("Atlas")).toBeNull();
  await press("Expand Projects");
  await screen.findByRole("link", { name: "Atlas" });
  await agent.add("Beacon", { parent_id });
  await screen.findByRole("link", { name: "Beacon" });

  closeApp();
  await openApp(links.tree(wiki.id));
  await screen.findByRole("link", { name: "Beacon" });
  await press("Collapse Projects");
  await waitFor(() => expect(screen.queryByRole("link", { name: "Beacon" })).toBeNull());
});

import { fireEvent, screen } from "@testing-library/react-native";
import { links } from "@/navigation/links";
import { newWiki, openApp, press, type } from "@/testing/open-app";

async function chooseByLongPress(title, item) {
  fireEvent(await screen.findByRole("link", { name: title }), "longPress");
  await press(item, "menuitem");
}

test("acceptance check 6: illegal move", async () => {
  const wiki = await newWiki();
  const agent = await wiki.connectAgent();
  const b = await wiki.add("B");
  const c = await wiki.add("C");
  await openApp(links.tree(wiki.id), wiki.owner);
  await chooseByLongPress("B", "Move");
  await press("C");
  await agent.call("move_node", { node_id: c, expected_version: 1, parent_id: b });
  await press("Move");
  await screen.findByText(/can't move under itself/);
  expect(await wiki.read(b)).toMatchObject({ parent_id: wiki.rootId, version: 1 });
});

test("a page is renamed, deleted and brought back", async () => {
  const wiki = await newWiki();
  const b = await wiki.add("B");
  await openApp(links.tree(wiki.id), wiki.owner);
  await chooseByLongPress("B", "Rename");
  await type("Title", "Budget");
  await press("Rename");
  await chooseByLongPress("Budget", "Delete");
  await press("Delete");
  await press("Undo");
  await screen.findByText("Undone on 1 page.");
  expect(await wiki.read(b)).toMatchObject({ title: "Budget", version: 4 });
});

import { screen } from "@testing-library/react-native";
import { links } from "@/navigation/links";
import { newWiki, openApp, press } from "@/testing/open-app";

test("acceptance check 4: history snapshot, and Restore", async () => {
  const wiki = await newWiki();
  const agent = await wiki.connectAgent();
  const b = await wiki.add("B");
  for (const [index, days] of ["ten", "thirty", "ninety"].entries()) {
    await agent.call("rewrite_node", {
      node_id: b,
      expected_version: index + 1,
      body_md: `Keep logs ${days} days`,
    });
  }
  await openApp(links.page(wiki.id, b), wiki.owner);
  await press("History");
  await screen.findByText("Now at version 4");
  await press(/^v3 to v4/);
  expect(await screen.findByTestId("added-words")).toHaveTextContent("ninety");
  await press("Snapshot", "radio");
  await screen.findByText("Keep logs thirty days");

  await press("Restore version 3");
  await press("Restore");
  await screen.findByText("Now at version 5");
  expect((await wiki.read(b)).body_md).toBe("Keep logs thirty days");
});

test("a run is undone from Recent changes, after a preview", async () => {
  const wiki = await newWiki();
  const agent = await wiki.connectAgent();
  const b = await wiki.add("B", { body_md: "Good" });
  await agent.call("append_to_node", { node_id: b, text: "Bad", note: "A bad idea" });
  await agent.call("delete_node", { node_id: b, expected_version: 2 });
  await openApp(links.tree(wiki.id), wiki.owner);
  await press("Recent changes");
  await press("Deleted");
  await screen.findByRole("button", { name: "Restore B" });
  await press("Back");
  await press(/^Claude/);
  await screen.findByRole("link", { name: /Text added/ });
  await press("Undo all 2 changes");
  await screen.findByText("1 page will come back");
  await press("Undo");
  await screen.findByText("Undone on 1 page.");
  expect((await wiki.read(b)).body_md).toBe("Good");
});

test("an undo that stops at a person's edit says so, before and after", async () => {
  const wiki = await newWiki();
  const agent = await wiki.connectAgent();
  const node_id = await wiki.add("B");
  await agent.call("append_to_node", { node_id, text: "Agent" });
  await wiki.change({ op: "rewrite", node_id, expected_version: 2, body_md: "Person" });
  await agent.call("rewrite_node", { node_id, expected_version: 3, body_md: "" });
  await openApp(links.changes(wiki.id), wiki.owner);
  await press(/^Claude/);
  await press("Undo all 2 changes");
  await screen.findByText(/^Only in part/);
  await press("Undo");
  await screen.findByText("1 page was undone only in part.");
  expect((await wiki.read(node_id)).body_md).toBe("Person");
});

import { screen, waitFor } from "@testing-library/react-native";
import { links } from "@/navigation/links";
import { closeApp, newWiki, openApp, press, type } from "@/testing/open-app";

test("acceptance check 3: backlinks appear", async () => {
  const wiki = await newWiki();
  const a = await wiki.add("Alpha", { body_md: "See " });
  await wiki.add("In between");
  await wiki.add("Bravo");
  await openApp(links.page(wiki.id, a), await wiki.addMember("editor"));
  await press("Edit source");
  await press("Insert link");
  await type("Find a page", "bravo");
  await press(/^Bravo/);
  await press("Save");
  await screen.findByText("Saved");
  await press("Bravo", "link");
  expect(await screen.findByRole("link", { name: /Alpha/ })).toBeOnTheScreen();
});

test("acceptance check 5: conflict on save", async () => {
  const wiki = await newWiki();
  const agent = await wiki.connectAgent();
  const b = await wiki.add("B");
  for (const text of ["One", "Two", "Three"])
    await agent.call("append_to_node", { node_id: b, text });
  await openApp(links.editSource(wiki.id, b), wiki.owner);
  await type("Markdown", "Keep logs ninety days");
  await wiki.change({
    op: "rewrite",
    node_id: b,
    expected_version: 4,
    body_md: "Keep logs thirty days",
  });
  await press("Save");
  expect(await screen.findByTestId("removed-words")).toHaveTextContent("thirty");
  expect(await screen.findByTestId("added-words")).toHaveTextContent("ninety");
  expect((await wiki.read(b)).version).toBe(5);
  await press("Keep mine");
  await screen.findByText("Saved");
  expect(await wiki.read(b)).toMatchObject({ version: 6, body_md: "Keep logs ninety days" });
});

test("a draft survives closing the app", async () => {
  const wiki = await newWiki();
  await openApp(links.editSource(wiki.id, wiki.rootId), wiki.owner);
  await type("Markdown", "Not saved yet");
  closeApp();
  await openApp(links.tree(wiki.id));
  await press("Drafts");
  await screen.findByRole("heading", { name: "Drafts" });
  await press(/^Field Notes/);
  await waitFor(() =>
    expect(screen.getByLabelText("Markdown")).toHaveDisplayValue("Not saved yet"),
  );
});

test("Keep mine leaves a title that only the other side changed", async () => {
  const wiki = await newWiki();
  const b = await wiki.add("Old name");
  await openApp(links.editSource(wiki.id, b), wiki.owner);
  await type("Markdown", "Mine");
  await wiki.change({ op: "rename", node_id: b, expected_version: 1, title: "New name" });
  await press("Save");
  await press("Keep mine");
  await screen.findByText("Saved");
  expect(await wiki.read(b)).toMatchObject({ title: "New name", body_md: "Mine" });
});

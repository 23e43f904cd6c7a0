import { FAKE_KEY } from "@aiwiki/server/testing/workbench";
import { screen } from "@testing-library/react-native";
import { links } from "@/navigation/links";
import { newWiki, openApp, press } from "@/testing/open-app";

test("a hunk is reverted from Review, and the rest is checked", async () => {
  const wiki = await newWiki();
  const agent = await wiki.connectAgent();
  const node_id = await wiki.add("Budget", { body_md: "- Total: 40k" });
  const edits = [{ find: "40k", replace: "400k" }];
  await agent.call("patch_node", { node_id, expected_version: 1, edits });
  await agent.call("append_to_node", { node_id, text: "- Venue booked" });
  await openApp(links.tree(wiki.id), wiki.owner);
  await press(/^Review/);
  expect(await screen.findByTestId("added-words")).toHaveTextContent("400k");
  await press("Revert");
  await press("Check 1 that only adds");
  await screen.findByText(/^Nothing to check/);
  expect((await wiki.read(node_id)).body_md).toBe("- Total: 40k\n- Venue booked");
});

test("a credential is erased from Review, and its page is locked", async () => {
  const wiki = await newWiki();
  const agent = await wiki.connectAgent();
  const node_id = await agent.add("Setup", { body_md: FAKE_KEY });
  await openApp(links.review(wiki.id), wiki.owner);
  await press("Erase");
  await press("Find it");
  await screen.findByText("Erase it from 1 place?");
  await press("Erase");
  await screen.findByText("The text is erased");
  await screen.findByText("New pages");
  await press(/^Setup/);
  await press("Open page");
  await screen.findByText("[erased]");

  await press("More actions");
  await press("Lock against agents", "menuitem");
  await press("Lock this page", "radio");
  await press("Save");
  await screen.findByText("Locked against agents");
  expect(await wiki.read(node_id)).toMatchObject({ body_md: "[erased]", lock: "node" });
});

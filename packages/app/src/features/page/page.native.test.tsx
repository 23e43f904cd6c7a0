import { endpoints } from "@aiwiki/protocol/endpoints";
import { screen, waitFor, within } from "@testing-library/react-native";
import { Share } from "react-native";
import * as intoView from "@/device/into-view";
import { links } from "@/navigation/links";
import { newWiki, openApp, press } from "@/testing/open-app";

test("acceptance check 2: link survives a rename", async () => {
  const wiki = await newWiki();
  const agent = await wiki.connectAgent();
  const b = await wiki.add("B", { body_md: "The body of B." });
  await wiki.add("In between");
  await openApp(links.node(await wiki.add("A", { body_md: `See [[node:${b}]].` })), wiki.owner);
  await screen.findByRole("link", { name: "B" });
  await agent.call("rename_node", { node_id: b, expected_version: 1, title: "Budget" });
  await press("Budget", "link");
  await screen.findByText("The body of B.");
  screen.getByRole("heading", { name: "Budget" });
  screen.getByRole("link", { name: "A" });
});

test("a page draws its markdown and sections, and marks what was searched for", async () => {
  const wiki = await newWiki();
  const body_md = [
    "> Ask **João** about [[node:deadbeef]] and ![a map](https://images.test/map.png)",
    "- [x] shipped\n\n3. third",
    "| Name |\n| - |\n| Tea |",
    "```\nnpm start\n```",
  ].join("\n\n");
  const id = await wiki.add("Guide", { body_md });
  await wiki.add("Setup", { parent_id: id, body_md: "Install it." });
  await openApp(links.page(wiki.id, id, { find: "joao" }), wiki.owner);
  expect(await screen.findByTestId("match")).toHaveTextContent("João");
  await screen.findByText("Install it.");
  for (const text of ["shipped", "3.", "Tea", "npm start"]) screen.getByText(text);
  expect(screen.getByText("missing")).toHaveStyle({ textDecorationLine: "line-through" });
  screen.getByRole("button", { name: /Load image from images.test/ });
  screen.getByLabelText("Done");
});

test("a viewer of a public wiki can share a page, and not edit it", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const wiki = await newWiki();
  await wiki.owner.client.call(endpoints.updateWiki, { wiki_id: wiki.id, visibility: "public" });
  const id = await wiki.add("Trail map");
  await openApp(links.page(wiki.id, id), await wiki.addMember("viewer"));
  await press("Share public link");
  await waitFor(() => expect(share).toHaveBeenCalled());
  const address = `${wiki.wiki.origin}/w/${wiki.wiki.slug}/${id}-trail-map`;
  expect(Object.values(share.mock.calls[0][0])).toContain(address);
  expect(screen.queryByRole("button", { name: "Edit source" })).toBeNull();
});

/** Nothing is laid out here, so this waits until the view that holds `text` is asked for. */
async function expectBroughtIntoView(spy, text) {
  await waitFor(() => {
    const [view] = spy.mock.lastCall;
    within(screen.UNSAFE_root.find(({ instance }) => instance === view)).getByText(text);
  });
}

test("a match, a link, a footnote and the contents each bring their place into view", async () => {
  const toText = jest.spyOn(intoView, "bringTextIntoView");
  const toView = jest.spyOn(intoView, "bringIntoView");
  const wiki = await newWiki();
  const body_md = [
    "See [below](#the-end).[^a]",
    "> [!tip]- Folded\n> A hidden walnut.",
    "## Middle",
    "## The end",
    "[^a]: The small print.",
  ].join("\n\n");
  const id = await wiki.add("Guide", { body_md });
  await wiki.add("Setup", { parent_id: id });
  await wiki.add("Appendix", { body_md: "The last word." });
  await openApp(links.page(wiki.id, id, { find: "walnut" }), wiki.owner);
  await expectBroughtIntoView(toText, "A hidden walnut.");
  await press("[1]", "link");
  await expectBroughtIntoView(toView, "The small print.");
  await press("Back to the text");
  await expectBroughtIntoView(toView, "[1]");
  await press("Contents");
  await press("Middle", "link");
  await expectBroughtIntoView(toView, "Middle");
  await press("below", "link");
  await expectBroughtIntoView(toView, "The end");
  await press("Appendix", "link");
  expect(await screen.findByText("The last word.")).toBeOnTheScreen();
});

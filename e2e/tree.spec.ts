import { expect } from "@playwright/test";
import { DESKTOP } from "./devices";
import { addMany, expectAccessible, pageOf, test } from "./fixtures";

function row(page, name) {
  return page.getByTestId("tree").getByRole("link", { name, exact: true });
}

function menuItems(page) {
  return page.getByRole("menuitem");
}

test("a new wiki shows its root and how to begin", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}`);
  await expect(page.getByTestId("tree").getByRole("link")).toHaveText(["Field Notes"]);
  await expect(page.getByText(/Connect an agent to write them.*editing the root/)).toBeVisible();
  await expectAccessible(page);
});

test("branches load as they are opened, and stay open after a restart", async ({ page, wiki }) => {
  const projects = await wiki.add("Projects");
  await wiki.add("Atlas", { parent_id: projects });
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));
  await page.goto(`/wikis/${wiki.id}`);
  await expect(row(page, "Projects, 1 subpage")).toBeVisible();
  expect(requests.filter((url) => url.includes(projects))).toEqual([]);

  await page.getByRole("button", { name: "Expand Projects" }).click();
  await expect(row(page, "Atlas")).toBeVisible();
  await page.reload();
  await expect(row(page, "Atlas")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Collapse Projects" }).press("Enter");
  await expect(row(page, "Atlas")).toBeHidden();
});

test("an agent's add, move and delete show on the open tree", async ({ page, wiki, agent }) => {
  const first = await agent.add("First");
  await page.goto(`/wikis/${wiki.id}`);
  await expect(row(page, "First, Unchecked")).toBeVisible();
  const second = await agent.add("Second");
  await expect(row(page, "Second, Unchecked")).toBeVisible();
  await agent.call("move_node", { node_id: second, expected_version: 1, parent_id: first });
  await expect(row(page, "First, 1 subpage, Unchecked")).toBeVisible();
  await expect(row(page, "Second, Unchecked")).toBeHidden();
  await agent.call("delete_node", { node_id: first, expected_version: 1, recursive: true });
  await expect(page.getByTestId("tree").getByRole("link")).toHaveText(["Field Notes"]);
});

test("the three dots, a long press and a right click open one menu", async ({ page, wiki }) => {
  await wiki.add("Atlas");
  await page.goto(`/wikis/${wiki.id}`);
  for (const open of [
    () => page.getByRole("button", { name: "Actions for Atlas" }).click(),
    () => row(page, "Atlas").click({ delay: 900 }),
    () => row(page, "Atlas").click({ button: "right" }),
  ]) {
    await open();
    await expect(menuItems(page)).toHaveText([
      "Add page",
      "Rename",
      "Move",
      "Lock against agents",
      "Delete",
      "History",
    ]);
    await expect(page.getByRole("menu")).toHaveCSS("opacity", "1");
    await page.keyboard.press("Escape");
    await expect(menuItems(page)).toHaveCount(0);
  }
  await expect(page).toHaveURL(`/wikis/${wiki.id}`);
});

test("a menu works by keyboard, and gives the focus back", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}`);
  const button = page.getByRole("button", { name: "Field Notes: wiki menu" });
  await button.press("Enter");
  await expect(menuItems(page).first()).toBeFocused();
  await page.keyboard.press("ArrowUp");
  await expect(page.getByRole("menuitem", { name: "All wikis" })).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await expect(button).toBeFocused();
});

test("a viewer gets no editing controls", async ({ wiki, openDevice }) => {
  await wiki.add("Atlas");
  const page = await openDevice(await wiki.addMember("viewer"));
  await page.goto(`/wikis/${wiki.id}`);
  await page.getByRole("button", { name: "Field Notes: wiki menu" }).click();
  await expect(menuItems(page)).toHaveText(["Check wiki", "Export", "Leave wiki", "All wikis"]);
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Actions for Atlas" }).click();
  await expect(menuItems(page)).toHaveText(["History"]);
  await page.keyboard.press("Escape");
  await row(page, "Atlas").click();
  await expect(page.getByRole("button", { name: "History" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Edit source|More actions/ })).toHaveCount(0);
});

test("going back finds the tree where it was", async ({ page, wiki }) => {
  await addMany(wiki, 100);
  await page.goto(`/wikis/${wiki.id}`);
  await row(page, "Note 3").hover();
  await page.mouse.wheel(0, 2000);
  await row(page, "Note 52").click();
  await expect(page.getByRole("heading", { name: "Note 52" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(row(page, "Note 47")).toBeInViewport();
  await expect(row(page, "Note 57")).toBeInViewport();
});

test.describe("beside a page", () => {
  test.use({ viewport: DESKTOP });

  test("the current page is revealed, far down a long branch", async ({ page, wiki }) => {
    const ids = await addMany(wiki, 1200);
    const deep = await wiki.add("Deep", { parent_id: ids[1100] });
    await page.goto(pageOf(wiki, deep));
    await expect(row(page, "Deep")).toBeInViewport();
    await expect(row(page, "Deep")).toHaveAttribute("aria-current", "page");
    expect(await page.getByTestId("tree").getByRole("link").count()).toBeLessThan(100);
    await expectAccessible(page);
  });

  test("rows hold still at the end of the tree while many above them go", async ({
    page,
    wiki,
  }) => {
    const ids = await addMany(wiki, 200);
    await page.goto(pageOf(wiki, ids[199]));
    await expect(row(page, "Note 199")).toBeInViewport();
    const { y } = await row(page, "Note 190").boundingBox();
    await wiki.change(
      ...ids.slice(0, 100).map((node_id) => ({ op: "delete", node_id, expected_version: 1 })),
      { op: "rename", node_id: ids[191], expected_version: 1, title: "Renamed" },
    );
    await expect(row(page, "Renamed")).toBeVisible();
    expect((await row(page, "Note 190").boundingBox()).y).toBe(y);
  });

  test("a row keeps its place and the focus while a screenful arrives above it", async ({
    page,
    wiki,
  }) => {
    const ids = await addMany(wiki, 200);
    await page.goto(pageOf(wiki, ids[60]));
    await row(page, "Note 60").focus();
    const { y } = await row(page, "Note 60").boundingBox();
    await wiki.change(
      ...ids.slice(120).map((node_id) => ({
        op: "move",
        node_id,
        expected_version: 1,
        parent_id: wiki.rootId,
        before_id: ids[0],
      })),
      { op: "rename", node_id: ids[61], expected_version: 1, title: "Renamed" },
    );
    await expect(row(page, "Renamed")).toBeVisible();
    await expect(row(page, "Note 60")).toBeFocused();
    expect((await row(page, "Note 60").boundingBox()).y).toBe(y);
  });

  test("rows hold still while an agent adds above them", async ({ page, wiki, agent }) => {
    const ids = await addMany(wiki, 100);
    await page.goto(pageOf(wiki, ids[60]));
    await expect(row(page, "Note 60")).toBeInViewport();
    const { y } = await row(page, "Note 60").boundingBox();
    await agent.add("Above", { before_id: ids[0] });
    await agent.call("rename_node", { node_id: ids[61], expected_version: 1, title: "Renamed" });
    await expect(row(page, "Renamed, Unchecked")).toBeVisible();
    await expect.poll(async () => (await row(page, "Note 60").boundingBox()).y).toBe(y);
  });
});

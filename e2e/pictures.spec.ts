import { readFile } from "node:fs/promises";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect } from "@playwright/test";
import { drawnPicture, png, storedPictures, upload } from "./file-steps";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, chooseFromMenu, chooseFromWikiMenu, holdRequest, sheet, shown } from "./steps";

test.use({ onLan: true });

const SCRIPT = "<script>localStorage.ran = 1</script>";
const SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="100">${SCRIPT}</svg>`;

test("pictures hold their space, flow, link and zoom; files download; nothing runs", async ({
  page,
  wiki,
  owner,
}) => {
  const photo = await upload(wiki, "photo.png", await png(2000, 1000));
  const badge = await upload(wiki, "badge.png", await png(80, 20));
  const drawing = await upload(wiki, "drawing.svg", SVG);
  const html = await upload(wiki, "report.html", `<!doctype html>${SCRIPT}`);
  const other = await wiki.add("Elsewhere");
  const body_md = [
    photo.markdown,
    `Built ![one](attachment:${badge.id})\n![two](attachment:${badge.id})`,
    `<img src="attachment:${drawing.id}" alt="Narrow" width="150">`,
    `[**![Linked](attachment:${drawing.id})**](/n/${other})`,
    `[The report](attachment:${html.id}), [old](attachment:f00000000000)`,
    "![Lost](attachment:f00000000000)",
  ].join("\n\n");
  const addresses = [];
  page.on("request", (request) => addresses.push(request.url()));
  const held = holdRequest(page, new RegExp(`files/${photo.id}`));
  await page.goto(pageOf(wiki, await wiki.add("Album", { body_md })));

  const route = await held;
  expect(route.request().url()).toContain("width=480");
  const space = await button(page, "photo.png").boundingBox();
  expect(space).toMatchObject({ width: 358, height: 179 });
  await route.abort();
  await page.getByRole("button", { name: /did not load/ }).click();
  await drawnPicture(page, "photo.png");
  expect(await button(page, "photo.png").boundingBox()).toEqual(space);
  const box = async (name) => (await drawnPicture(page, name)).boundingBox();
  expect((await box("one")).y).toBe((await box("two")).y);
  expect(await box("Narrow")).toMatchObject({ width: 150, height: 50 });
  await expect(page.getByRole("img", { name: "Narrow" })).toHaveAttribute("src", /^data:/);
  await expect(page.getByText("(erased or unknown file)")).toBeVisible();
  await expect(page.getByText("This file was erased")).toBeVisible();
  await expectAccessible(page);

  await expect(page.getByText(/\(report.html · \d+.B\)/)).toBeVisible();
  const downloading = page.waitForEvent("download");
  await button(page, "The report").press("Enter");
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("report.html");
  expect(await readFile(await download.path(), "utf8")).toContain(SCRIPT);
  await page.evaluate((address) => void open(address), download.url());

  await button(page, "photo.png").click();
  const zoomed = () => page.getByTestId("zoomed").boundingBox();
  await expect.poll(zoomed).toEqual({ x: 0, y: 324.5, width: 390, height: 195 });
  await expectAccessible(page);
  await page.mouse.dblclick(195, 422);
  await expect.poll(zoomed).toMatchObject({ x: -390, width: 1170 });
  await page.mouse.down();
  await page.mouse.move(295, 422);
  await page.mouse.up();
  await page.keyboard.press("ArrowLeft");
  expect((await zoomed()).x).toBeCloseTo(-210);
  await page.keyboard.press("0");
  await button(page, "Zoom in").click();
  await expect.poll(zoomed).toMatchObject({ width: 585 });
  await page.mouse.move(195, 422);
  await page.mouse.wheel(0, 1000);
  await expect.poll(zoomed).toMatchObject({ width: 390 });
  await page.keyboard.press("Escape");
  await expect(button(page, "photo.png")).toBeFocused();

  await page.getByRole("link", { name: "Linked" }).click();
  await expect(page.getByRole("heading", { name: "Elsewhere" })).toBeVisible();
  expect(addresses.join()).toContain("width=2160");
  expect(addresses.join()).not.toContain(owner.token);
  expect(await page.evaluate(() => localStorage.ran)).toBeUndefined();
});

test("a picture is kept for offline, until it is erased, access ends or the session does", async ({
  page,
  wiki,
  openDevice,
}) => {
  const map = await upload(wiki, "map.png", await png(600, 400));
  const key = await upload(wiki, "key.png", await png(500, 400));
  await upload(wiki, "spare.txt", "Nobody names this.");
  const id = await wiki.add("Trail", { body_md: `${map.markdown}\n\n${key.markdown}` });
  const member = await wiki.addMember("viewer");
  const theirs = await openDevice(member);
  for (const device of [page, theirs]) {
    await device.goto(pageOf(wiki, id));
    await expect.poll(() => storedPictures(device)).toEqual([map.id, key.id].sort());
  }
  await page.route(/\/(?:api\/|health)/, (route) => route.abort());
  await page.reload();
  await drawnPicture(page, "map.png");
  await page.unrouteAll();

  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromWikiMenu(page, "Files");
  await expect(page.getByText(/KB of 2 GB used/)).toBeVisible();
  await expect(page.getByRole("group", { name: "spare.txt" })).toContainText("Unused");
  await expect(page.getByRole("group", { name: "key.png" })).toContainText("Used in Trail");
  await expectAccessible(page);
  await chooseFromMenu(page, "key.png", "Erase");
  await button(sheet(page), "Erase").click();
  await expect(shown(page, "2 files")).toBeVisible();
  await expect(theirs.getByText("This file was erased")).toBeVisible();
  for (const device of [page, theirs]) {
    await expect.poll(() => storedPictures(device)).toEqual([map.id]);
  }

  await wiki.owner.client.call(endpoints.removeMember, {
    wiki_id: wiki.id,
    user_id: member.user.id,
  });
  await expect.poll(() => storedPictures(theirs)).toEqual([]);
  await page.goto("/settings");
  await button(page, "Sign out").click();
  await button(sheet(page), "Sign out").click();
  await expect.poll(() => storedPictures(page)).toEqual([]);
});

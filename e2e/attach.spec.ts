import { LIMITS } from "@aiwiki/protocol/limits";
import { expect } from "@playwright/test";
import { edit, save, source, storedDrafts } from "./editor-steps";
import { drawnPicture, png } from "./file-steps";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, holdRequest, shown } from "./steps";

const UPLOAD = /\/files\?name=/;

async function choose(page, name, buffer) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Attach").click();
  await (await choosing).setFiles({ name, buffer, mimeType: "application/octet-stream" });
}

/** Pastes or drops a text file of so many bytes. */
function offer(page, how, name, size = 5) {
  return source(page).evaluate(
    (field, given) => {
      const data = new DataTransfer();
      data.items.add(new File(["x".repeat(given.size)], given.name));
      const init = { bubbles: true, cancelable: true, clipboardData: data, dataTransfer: data };
      field.dispatchEvent(
        new (given.how === "paste" ? ClipboardEvent : DragEvent)(given.how, init),
      );
    },
    { how, name, size },
  );
}

function withoutIds(text) {
  return text.replaceAll(/\(attachment:\w+\)/g, "()");
}

test("a picture lands where the caret was, and shows in the preview, its version and Review", async ({
  page,
  wiki,
  openDevice,
}) => {
  const id = await wiki.add("Trip", { body_md: "One\n\nTwo" });
  const reviewer = await wiki.addMember("editor");
  await edit(page, wiki, id);
  await source(page).press("ControlOrMeta+Home");
  await page.keyboard.press("End");
  const held = holdRequest(page, UPLOAD);
  await choose(page, "view.png", await png(600, 400));
  const route = await held;
  await expect(page.getByRole("progressbar", { name: "Uploading view.png" })).toBeVisible();
  await page.keyboard.type(" and");
  await route.continue();
  await expect(source(page)).toHaveValue(/attachment:/);
  await page.keyboard.type(" more");
  await offer(page, "paste", "pasted.txt");
  await page.keyboard.press("ControlOrMeta+Home");
  await offer(page, "drop", "dropped.txt");
  await page.keyboard.type(" ");
  await expect(source(page)).not.toHaveValue(/uploading:/);
  await page.getByRole("radio", { name: "Preview" }).click();
  await drawnPicture(page, "view.png");
  await save(page);
  const { body_md, version } = await wiki.read(id);
  expect(withoutIds(body_md)).toBe(
    "[dropped.txt]() \n\nOne ![view.png]() and more [pasted.txt]()\n\nTwo",
  );

  const theirs = await openDevice(reviewer);
  await theirs.goto(`/wikis/${wiki.id}/review?node=${id}`);
  await drawnPicture(theirs, "view.png");
  await wiki.change({ op: "rewrite", node_id: id, expected_version: version, body_md: "Gone" });
  await page.goto(`${pageOf(wiki, id)}/history/${version}`);
  await page.getByRole("radio", { name: "Snapshot" }).click();
  await drawnPicture(page, "view.png");
});

test("Cancel, Retry, and leaving, reloading or saving during an upload", async ({ page, wiki }) => {
  const id = await wiki.add("Trip", { body_md: "Text" });
  await edit(page, wiki, id);
  await offer(page, "drop", "huge.txt", LIMITS.fileBytes + 1);
  await expect(page.getByText("A file can be 25 MB at most.")).toBeVisible();
  await button(page, "Remove huge.txt").click();
  async function begin(name) {
    const held = holdRequest(page, UPLOAD);
    await offer(page, "drop", name);
    return held;
  }
  await begin("slow.txt");
  await button(page, "Cancel slow.txt").click();
  await expect(source(page)).toHaveValue("Text\n\n");

  await begin("cut.txt");
  const asked = page.waitForEvent("dialog").then((dialog) => dialog.accept());
  await page.reload();
  await asked;
  await expect(page.getByText("This upload did not finish")).toBeVisible();
  await button(page, "Remove cut.txt").click();

  await (await begin("a.txt")).abort();
  await button(page, "Save").click();
  await expect(page.getByText("Not saved. First retry or remove")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Dismiss").click();
  const retried = holdRequest(page, UPLOAD);
  await button(page, "Retry").click();
  await button(page, "Back").click();
  await expect(shown(page, "Your draft is kept")).toBeVisible();
  await (await retried).continue();
  await expect
    .poll(async () => (await storedDrafts(page)).map(withoutIds))
    .toEqual(["Text\n\n[a.txt]()"]);

  await edit(page, wiki, id);
  const last = await begin("b.txt");
  await button(page, "Save").click();
  await expect(page.getByText("saved once its files are uploaded")).toBeVisible();
  expect((await wiki.read(id)).body_md).toBe("Text");
  await last.continue();
  await expect(button(page, "b.txt")).toBeVisible();
  expect(withoutIds((await wiki.read(id)).body_md)).toBe("Text\n\n[a.txt]()\n\n[b.txt]()");
  await expect.poll(() => storedDrafts(page)).toEqual([]);
});

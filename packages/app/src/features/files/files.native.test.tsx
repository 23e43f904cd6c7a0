import { endpoints } from "@aiwiki/protocol/endpoints";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import * as picker from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { currentAccount, signOut } from "@/data/session";
import { pictureStorage } from "@/device/picture-storage";
import { links } from "@/navigation/links";
import { newWiki, openApp, press, type } from "@/testing/open-app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PLAN = '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300"/>';

// Does what the native task does, against the real server.
const nativeUpload = jest.spyOn(File.prototype, "upload").mockImplementation(async function (
  url,
  { headers },
) {
  const reply = await fetch(url, { method: "POST", headers, body: await this.text() });
  return { status: reply.status, body: await reply.text(), headers: {} };
});

function upload(wiki, name, text) {
  return wiki.owner.client.upload({ wiki_id: wiki.id, name }, Buffer.from(text));
}

/** The copy that a picker leaves in the cache folder. */
function pickersCopy(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

test("a picture is drawn from the device and zooms, a file is shared, and sign-out removes both", async () => {
  const wiki = await newWiki();
  const plan = await upload(wiki, "plan.svg", PLAN);
  const notes = await upload(wiki, 'a "b": c?.txt', "Notes");
  const id = await wiki.add("Flat", { body_md: `*${plan.markdown}*\n\n${notes.markdown}` });
  await openApp(links.page(wiki.id, id), wiki.owner);
  const { source } = (await waitFor(() => screen.UNSAFE_getByType(Image))).props;
  expect(await new File(source).text()).toBe(PLAN);

  await press("plan.svg");
  fireEvent(await screen.findByTestId("zoom-room"), "layout", {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(2));
  await press("Zoom in");
  await press("Close");

  await press(notes.name);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect([shared.name, await shared.text()]).toEqual(["a _b__ c_.txt", "Notes"]);

  await signOut(currentAccount());
  expect([await pictureStorage.names(), shared.exists]).toEqual([[], false]);
});

test("Attach takes a photo, a picture from the library and a file, and tries again", async () => {
  const wiki = await newWiki();
  const copies = [pickersCopy("1.svg", PLAN), pickersCopy("2.svg", PLAN), pickersCopy("3", "Hi")];
  const [shot, chosen, file] = copies.map(({ uri }) => uri);
  await openApp(links.editSource(wiki.id, wiki.rootId), wiki.owner);
  await type("Markdown", "Receipts");
  async function attach(source, markdown) {
    await press("Attach");
    await press(source, "menuitem");
    if (markdown) await screen.findByDisplayValue(markdown, { exact: false });
  }

  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await attach("Take photo");
  await screen.findByText("This app is not allowed to use the camera.");
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  picker.launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri: shot, fileName: null }] });
  await attach("Take photo", "![photo.svg](attachment:");
  picker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: chosen, fileName: "Día 1 & 2.svg" }],
  });
  await attach("Choose photos", "![Día 1 & 2.svg](attachment:");
  nativeUpload.mockRejectedValueOnce(new Error("The network connection was lost."));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: file, name: "hi.txt" }] });
  await attach("Choose files");
  await screen.findByText("Server not reachable");
  await press("Retry");
  await press("Save");
  await screen.findByText("Saved");

  const { files } = await wiki.owner.client.call(endpoints.listFiles, { wiki_id: wiki.id });
  expect((await wiki.read(wiki.rootId)).body_md).toBe(
    `Receipts\n\n${files
      .reverse()
      .map(({ markdown }) => markdown)
      .join(" ")}`,
  );
  expect(copies.map(({ exists }) => exists)).toEqual([false, false, false]);
});

test("Files says where a file is used, and erasing it takes it off the page and the device", async () => {
  const wiki = await newWiki();
  const plan = await upload(wiki, "plan.svg", PLAN);
  const notes = await upload(wiki, "notes.txt", "Notes");
  await wiki.add("Flat", { body_md: `${plan.markdown} ${notes.markdown}` });
  await openApp(links.files(wiki.id), wiki.owner);
  await waitFor(async () => expect(await pictureStorage.names()).toHaveLength(1));
  await press("Actions for plan.svg");
  await press("Erase", "menuitem");
  await screen.findByText("1 page still uses it.");
  await press("Erase");
  await screen.findByText("1 file");
  await press("Flat", "link");
  await screen.findByText("This file was erased, or is not in this wiki");
  await waitFor(async () => expect(await pictureStorage.names()).toEqual([]));
});

import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { links } from "@/navigation/links";
import { newWiki, openApp, press } from "@/testing/open-app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** Does what the native download does, against the real server, up to the byte `end`. */
function downloadUpTo(end) {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (url, file, { headers }) => {
    const bytes = new Uint8Array(await (await fetch(url, { headers })).arrayBuffer());
    file.create({ overwrite: true });
    file.write(bytes.subarray(0, end));
    return file;
  });
}

test("Export writes the zip to a file and offers that to the share sheet, unless it broke off", async () => {
  const wiki = await newWiki();
  await wiki.add("Atlas", { parent_id: await wiki.add("Projects") });
  await openApp(links.export(wiki.id), wiki.owner);
  downloadUpTo(-20);
  await press("Export zip");
  await screen.findByText("Something went wrong. Try again.");
  expect(shareAsync).not.toHaveBeenCalled();

  downloadUpTo(undefined);
  await press("Export zip");
  expect(await screen.findByText("Exported 3 pages")).toBeOnTheScreen();

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toContain(`${wiki.wiki.slug}.zip`);
  expect(options.mimeType).toBe("application/zip");
  // A zip holds its file names uncompressed.
  expect(Buffer.from(await new File(uri).bytes()).toString("latin1")).toContain(
    "Projects/Atlas.md",
  );
});

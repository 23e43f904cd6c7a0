import { once } from "node:events";
import { connect, createServer } from "node:net";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { writeSecret } from "@/device/secret-store";
import { links } from "@/navigation/links";
import { closeApp, newWiki, openApp, press, server } from "@/testing/open-app";

/** A way to the test server that can be cut. */
async function startLink() {
  const { hostname, port } = new URL(server.url);
  const sockets = [];
  const link = createServer((near) => {
    const far = connect(Number(port), hostname);
    for (const socket of [near, far]) sockets.push(socket.on("error", () => socket.destroy()));
    near.pipe(far).pipe(near);
  });
  await once(link.listen(0, "127.0.0.1").unref(), "listening");
  return {
    url: `http://127.0.0.1:${link.address().port}`,
    cut() {
      link.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

/** Signs in through a link that can be cut. */
async function linkTo(wiki) {
  const link = await startLink();
  const { token, user } = wiki.owner;
  await writeSecret("session", JSON.stringify({ server: link.url, token, user }));
  return link;
}

function untilStored(text) {
  return waitFor(async () => {
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(stored.join()).toContain(text);
  });
}

/** Starts the app on a page, as a link does, and ends it once the page is stored. */
async function readOnce(wiki, id, text) {
  await openApp(links.page(wiki.id, id));
  await screen.findByText(text);
  await untilStored(text);
  closeApp();
}

test("acceptance check 12: offline, after a restart", async () => {
  const wiki = await newWiki();
  await wiki.add("B", { body_md: "The text of B." });
  const link = await linkTo(wiki);
  await openApp(links.tree(wiki.id));
  await press("B", "link");
  await screen.findByText("The text of B.");
  await untilStored("The text of B.");

  closeApp();
  link.cut();
  await openApp(links.tree(wiki.id));
  await screen.findByRole("button", { name: "Search", disabled: true });
  await press("B", "link");
  await screen.findByText("The text of B.");
  screen.getByText("Offline");
  screen.getByRole("button", { name: "Edit source", disabled: true });
});

test("pages that were read by their links are listed offline, and are in the tree", async () => {
  const wiki = await newWiki();
  const parent_id = await wiki.add("Europe", { parent_id: await wiki.add("Travel") });
  const link = await linkTo(wiki);
  for (const title of ["Porto", "Ghent"]) {
    const body_md = `All about ${title}.`;
    await readOnce(wiki, await wiki.add(title, { parent_id, body_md }), body_md);
  }
  link.cut();
  await openApp(links.tree(wiki.id));
  await screen.findByRole("link", { name: "Porto" });
  screen.getByRole("link", { name: "Ghent" });
  await press("Recently read");
  const listed = await screen.findAllByRole("button", { name: /^(Porto|Ghent)/ });
  expect(listed).toHaveLength(2);
  expect(listed[0]).toHaveTextContent(/^Ghent.*Travel \/ Europe/);
  await press(/^Porto/);
  await screen.findByText("All about Porto.");
});

test("a section that was read inside its parent opens offline, by its address", async () => {
  const wiki = await newWiki();
  const parent_id = await wiki.add("Travel");
  const id = await wiki.add("Porto", { parent_id, body_md: "All about Porto." });
  const link = await linkTo(wiki);
  await readOnce(wiki, parent_id, "All about Porto.");
  link.cut();
  await openApp(links.node(id));
  await screen.findByText("All about Porto.");
  // Its path, and Previous.
  expect(screen.getAllByRole("link", { name: "Travel" })).toHaveLength(2);
  expect(screen.queryByText("No page links here yet.")).toBeNull();
});

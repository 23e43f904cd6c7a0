import { once } from "node:events";
import { connect, createServer } from "node:net";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { writeSecret } from "../device/secret-store";
import { links } from "../shell/links";
import { closeApp, newWiki, openApp, press, server } from "../testing/open-app";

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

test("acceptance check 12: offline, after a restart", async () => {
  const wiki = await newWiki();
  await wiki.add("B", { body_md: "The text of B." });
  const link = await startLink();
  const { token, user } = wiki.owner;
  await writeSecret("session", JSON.stringify({ server: link.url, token, user }));
  await openApp(links.tree(wiki.id));
  await press("B", "link");
  await screen.findByText("The text of B.");
  await waitFor(async () => {
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(stored.join()).toContain("The text of B.");
  });

  closeApp();
  link.cut();
  await openApp(links.tree(wiki.id));
  await screen.findByRole("button", { name: "Search", disabled: true });
  await press("B", "link");
  await screen.findByText("The text of B.");
  screen.getByText("Offline");
  screen.getByRole("button", { name: "Edit source", disabled: true });
});

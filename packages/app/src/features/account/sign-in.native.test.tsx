import { endpoints } from "@aiwiki/protocol/endpoints";
import { screen, waitFor } from "@testing-library/react-native";
import { readSecret } from "@/device/secret-store";
import { links } from "@/navigation/links";
import { newWiki, openApp, press, server, type } from "@/testing/open-app";

test("with no hosted server the picker asks for an address, and reports a wrong one", async () => {
  await openApp(links.wikis());
  // The test server has no TLS, so nothing answers at this address.
  await type("Server URL", server.url.replace("http:", "https:"));
  expect(screen.queryByText("Hosted")).toBeNull();
  await type("Handle", "ana");
  await type("Password", "any password");
  await press("Sign in");
  expect(await screen.findByText("Server not reachable")).toBeOnTheScreen();
});

test("a pasted sign-up link brings its server, and the token goes to the secure store", async () => {
  await openApp(links.signUp());
  await type("Server URL", "");
  await type("Sign-up link or code", `${server.url}/sign-up?code=${server.signUpCode}`);
  expect(await screen.findByDisplayValue(server.url)).toBeOnTheScreen();
  await type("Handle", `newcomer-${process.env.EXPO_OS}`);
  await type("Password", "a long password");
  await press("Create account");
  expect(await screen.findByText("Create your first wiki")).toBeOnTheScreen();
  expect(JSON.parse(await readSecret("session"))).toMatchObject({
    server: server.url,
    token: expect.any(String),
  });
});

test("a 401 empties the secure store and leads to Sign in", async () => {
  const wiki = await newWiki();
  await openApp(links.tree(wiki.id), wiki.owner);
  await screen.findByRole("link", { name: "Field Notes" });
  await wiki.owner.client.call(endpoints.signOut, {});
  expect(await screen.findByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
  await waitFor(async () => expect(await readSecret("session")).toBeNull());
});

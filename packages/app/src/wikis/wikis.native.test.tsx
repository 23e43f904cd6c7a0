import { signUpPerson, TEST_PASSWORD } from "@aiwiki/server/testing/test-wiki";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { links } from "../shell/links";
import { openApp, press, server, type } from "../testing/open-app";

test("acceptance check 1: create a wiki", async () => {
  const { user } = await signUpPerson(server);
  await openApp(links.wikis());
  await type("Server URL", server.url);
  await type("Handle", user.handle);
  await type("Password", TEST_PASSWORD);
  await press("Sign in");
  await press("Create your first wiki");
  await type("Title", "Field Notes");
  // Both platforms' tests share one server, on which a slug is unique.
  await type("Slug", `field-notes-${Platform.OS}`);
  await press("Save");
  expect(await screen.findAllByRole("link", { name: "Field Notes" })).toHaveLength(1);
  await press(/Back|All wikis/);
  expect(await screen.findByRole("button", { name: "Field Notes" })).toHaveTextContent(/Team/);
});

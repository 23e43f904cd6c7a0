import { signUpPerson, TEST_PASSWORD } from "@aiwiki/server/testing/test-wiki";
import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";
import { links } from "@/navigation/links";
import { newWiki, openApp, press, server, type } from "@/testing/open-app";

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

// Android's Back and the iOS swipe both reach the stack as this step.
test("going back from Edit wiki after typing asks first", async () => {
  const wiki = await newWiki();
  await openApp(links.tree(wiki.id), wiki.owner);
  await press(/wiki menu/);
  await press("Edit wiki", "menuitem");
  await type("Title", "Handbook");
  await screen.findByDisplayValue("Handbook");
  router.back();
  await press("Cancel");
  expect(screen.getByDisplayValue("Handbook")).toBeOnTheScreen();
  router.back();
  await press("Discard");
  expect(await screen.findByRole("button", { name: /wiki menu/ })).toHaveTextContent("Field Notes");
  expect(screen.queryByLabelText("Title")).toBeNull();
});

test("an editor leaves a wiki from its menu", async () => {
  const wiki = await newWiki();
  await openApp(links.tree(wiki.id), await wiki.addMember("editor"));
  await press(/wiki menu/);
  await press("Leave wiki", "menuitem");
  await press("Leave wiki");
  expect(await screen.findByText("You left “Field Notes”")).toBeOnTheScreen();
  await screen.findByRole("button", { name: "Create your first wiki" });
});

import { endpoints } from "@aiwiki/protocol/endpoints";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { readSecret } from "@/device/secret-store";
import { links } from "@/navigation/links";
import { closeApp, newWiki, openApp, press, type } from "@/testing/open-app";

test("acceptance check 11: language", async () => {
  const wiki = await newWiki();
  await openApp(links.tree(wiki.id), wiki.owner);
  await press("Settings");
  expect(await screen.findByRole("radio", { name: "System" })).toBeChecked();
  await press("Português (Brasil)", "radio");
  await screen.findByRole("heading", { name: "Configurações" });
  await press("Voltar");
  await press("Alterações recentes");
  expect(await screen.findByRole("radio", { name: "Pessoas" })).toBeOnTheScreen();
});

test("signing out names the drafts, removes them, and ends the session", async () => {
  const wiki = await newWiki();
  await openApp(links.editSource(wiki.id, await wiki.add("Salaries")), wiki.owner);
  await type("Markdown", "Not saved yet");
  closeApp();
  await openApp(links.settings());
  await press("Sign out");
  expect(await screen.findByText("Salaries")).toBeOnTheScreen();
  await press("Sign out");
  await screen.findByLabelText("Handle");
  await waitFor(async () => expect(await readSecret("abandoned-sessions")).toBeNull());
  await expect(wiki.owner.client.call(endpoints.listWikis, {})).rejects.toMatchObject({
    status: 401,
  });
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain("draft");
});

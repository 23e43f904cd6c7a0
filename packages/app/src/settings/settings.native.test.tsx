import { screen } from "@testing-library/react-native";
import { links } from "../shell/links";
import { newWiki, openApp, press } from "../testing/open-app";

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

import { screen } from "@testing-library/react-native";
import { links } from "@/navigation/links";
import { newWiki, openApp, press, type } from "@/testing/open-app";

test("a new connection shows its maker, and its token in a command or a file's text", async () => {
  const wiki = await newWiki();
  await openApp(links.connections(wiki.id), wiki.owner);
  await press("New connection");
  await type("Name", "Claude");
  await press("Create");
  expect(await screen.findByText(`Made by ${wiki.owner.user.display_name}`)).toBeOnTheScreen();

  await press("Codex", "radio");
  expect(await screen.findByText(/codex mcp remove.*Bearer aiwiki_agent_/s)).toBeOnTheScreen();
  await press("On Windows? Edit the file");
  expect(await screen.findByText(/^\[mcp_servers\..*Bearer aiwiki_agent_/s)).toBeOnTheScreen();
});

import { fireEvent, screen } from "@testing-library/react-native";
import { links } from "@/navigation/links";
import { newWiki, openApp, press } from "@/testing/open-app";

test("Erase text names the files that hold a text which no page does", async () => {
  const wiki = await newWiki();
  await wiki.attach("settings.env", "KEY=plum-lantern");
  await openApp(links.tree(wiki.id), wiki.owner);
  await press(/wiki menu/);
  await press(/Erase text/, "menuitem");
  await fireEvent.changeText(await screen.findByLabelText("Text to erase"), "plum-lantern");
  await press("Find it");
  expect(await screen.findByText("settings.env")).toBeOnTheScreen();
  expect(screen.queryByText(/doesn't hold that text/)).toBeNull();
});

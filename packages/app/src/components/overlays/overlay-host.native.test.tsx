import { endpoints } from "@aiwiki/protocol/endpoints";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal, TextInput } from "react-native";
import { links } from "@/navigation/links";
import { newWiki, openApp, press, type } from "@/testing/open-app";

/** Every `Modal` that was mounted, and the most that were at once. */
let modals;

beforeEach(() => {
  const mounted = new Set();
  modals = { mounts: 0, most: 0 };
  Modal.prototype.componentDidMount = function () {
    modals = { mounts: modals.mounts + 1, most: Math.max(modals.most, mounted.add(this).size) };
  };
  Modal.prototype.componentWillUnmount = function () {
    mounted.delete(this);
  };
});

function pressSystemBack() {
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

async function openRename() {
  const wiki = await newWiki();
  await wiki.add("B");
  await openApp(links.tree(wiki.id), wiki.owner);
  await press("Actions for B");
  await press("Rename", "menuitem");
  await screen.findByDisplayValue("B");
}

test("Rename and its Discard share one modal, and Back closes only the top one", async () => {
  await openRename();
  await type("Title", "Budget");
  pressSystemBack();
  await screen.findByText("Discard your changes?");
  expect(screen.queryByDisplayValue("Budget")).toBeNull();

  pressSystemBack();
  await screen.findByDisplayValue("Budget");
  await press("Close");
  await press("Discard");
  expect(screen.queryByDisplayValue("Budget", { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText("Discard your changes?")).toBeNull();
  expect(modals.most).toBe(1);
});

test("Remove member goes from its sheet to its question in the same modal", async () => {
  const wiki = await newWiki();
  const { user } = await wiki.addMember("editor");
  await openApp(links.members(wiki.id), wiki.owner);
  await press(new RegExp(user.handle));
  await press("Remove member");
  await press("Remove");
  await waitFor(() => expect(screen.queryAllByText(new RegExp(user.handle)).length).toBe(0));
  const { members } = await wiki.owner.client.call(endpoints.listMembers, { wiki_id: wiki.id });
  expect(members).toHaveLength(1);
  expect(modals).toEqual({ mounts: 1, most: 1 });
});

test("a field in a sheet never has the old text once a key is pressed", async () => {
  await openRename();
  const field = screen.UNSAFE_getByType(TextInput).instance;
  const values = new Set();
  field.componentDidUpdate = () => values.add(field.props.value);
  act(() => {
    fireEvent.changeText(screen.getByDisplayValue("B"), "Bu");
    // The real field renders again for each key, and then sends a differing value to the phone.
    field.forceUpdate();
  });
  expect([...values]).toEqual(["Bu"]);
});

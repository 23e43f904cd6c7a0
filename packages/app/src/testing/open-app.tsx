import path from "node:path";
import {
  createTestWiki,
  type ServerAddress,
  type TestPerson,
  type TestWiki,
} from "@aiwiki/server/testing/test-wiki";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { dismissToast } from "@/components/ui/toast-store";
import { queryClient } from "@/data/query-client";
import { useSession } from "@/data/session";
import { writeSecret } from "@/device/secret-store";

export const server: ServerAddress = JSON.parse(process.env.TEST_SERVER ?? "");

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
configure({ asyncUtilTimeout: 60_000 });
Dimensions.set({ window: PHONE, screen: PHONE });

let app: ReturnType<typeof render> | undefined;

/** Ends the app as a restart does: what it stored stays. */
export function closeApp(): void {
  app?.unmount();
  app = undefined;
  dismissToast();
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
}

afterEach(async () => {
  closeApp();
  await Promise.all([AsyncStorage.clear(), writeSecret("session", null)]);
});

/** Starts the whole app at an address, signed in if a person is given. */
export async function openApp(address: string, person?: TestPerson): Promise<void> {
  if (person) {
    const { token, user } = person;
    await writeSecret("session", JSON.stringify({ server: server.url, token, user }));
  }
  // Replies and timers are real, so updates come at any moment and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  app = render(
    <ExpoRoot context={getMockContext(path.join(__dirname, "../app"))} location={address} />,
  );
}

/** A new account's empty team wiki, "Field Notes". */
export function newWiki(): Promise<TestWiki> {
  return createTestWiki(server);
}

/** Waits for a control that is enabled, and presses it. Of several, it takes the last drawn. */
export async function press(name: string | RegExp, role = "button"): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

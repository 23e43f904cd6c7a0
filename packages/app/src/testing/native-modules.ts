// Stand-ins for native code only: the screens, the router and the server are the real ones.
import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "@/styles/register-themes";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

jest.mock("expo-crypto", () => ({ getRandomBytes: require("node:crypto").randomBytes }));

jest.mock("expo-secure-store", () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});

// Nothing is laid out here, so a list is told that it has a phone's screen to fill.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ ...screen(), height: 44 }),
  };
});

// The preset's stand-in lacks this method of the real field.
require("react-native").TextInput.prototype.setSelection = jest.fn();

jest.mock("zustand", () => require("./zustandMock").trackedZustand);

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/netinfo", () => require("../network").netInfoMock);

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US", regionCode: "US", currencyCode: "USD" }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `earshot://${path.replace(/^\//, "")}`,
}));

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ ...measureList(), height: 80 }),
  };
});

// The test renderer has no native view handles.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// jest-expo imitates Expo Go, in which some packages do not load their native module.
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));

// A throttled write from one test would otherwise reach AsyncStorage during the next test.
jest.mock("@tanstack/query-async-storage-persister", () => {
  const library = jest.requireActual("@tanstack/query-async-storage-persister");
  return {
    createAsyncStoragePersister: (options) =>
      library.createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

// Converting SVG props for the native views takes much of a screen's render time in Jest.
// The production entry test uses the real library.
jest.mock("react-native-svg", () => {
  const names = "Circle Defs Ellipse G Line LinearGradient Path Polygon Polyline Rect Stop Svg";
  return Object.fromEntries(names.split(" ").map((name) => [name, name]));
});

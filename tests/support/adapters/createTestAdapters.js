import { TextInput } from "react-native";
import createFakeCalendar from "../../../dev/fakes/createFakeCalendar";
import createFakeLocation from "../../../dev/fakes/createFakeLocation";
import createFakePushService from "../../../dev/fakes/createFakePushService";
import deviceCamera from "../../../src/adapters/deviceCamera";
import FakeMapView from "./FakeMapView";
import createFakeSharing from "./createFakeSharing";

function FakeDatePicker({ value, onSelect }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onSelect} />;
}

function createFakeSecureStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

export default function createTestAdapters() {
  return {
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    calendar: createFakeCalendar(),
    camera: deviceCamera,
    crashReporter: { reportError: jest.fn() },
    documentViewer: { openDocument: jest.fn(), deleteDownloads: jest.fn() },
    location: createFakeLocation(),
    pushService: createFakePushService(),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(),
  };
}

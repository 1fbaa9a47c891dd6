import { installExpoModule } from "./expoModules";

const values = new Map();
const getValue = (key) => values.get(key) ?? null;

function setValue(value, key) {
  values.set(key, value);
}

export const secureStoreModule = installExpoModule("ExpoSecureStore", {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeySync: jest.fn(getValue),
  setValueWithKeySync: setValue,
  getValueWithKeyAsync: jest.fn(async (key) => getValue(key)),
  setValueWithKeyAsync: jest.fn(async (value, key) => setValue(value, key)),
  async deleteValueWithKeyAsync(key) {
    values.delete(key);
  },
});

beforeEach(() => values.clear());

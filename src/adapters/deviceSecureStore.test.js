import * as SecureStore from "expo-secure-store";
import deviceSecureStore from "./deviceSecureStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("a value is stored for this device only", async () => {
  await deviceSecureStore.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("a keychain failure reaches the caller", async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error("keychain locked"));

  await expect(deviceSecureStore.getItem("key")).rejects.toThrow("keychain locked");
});

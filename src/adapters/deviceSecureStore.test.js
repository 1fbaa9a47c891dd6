import { createNativeError } from "../../tests/support/native/expoModules";
import { secureStoreModule } from "../../tests/support/native/secureStore";
import { TOKEN_STORAGE_KEY } from "../hooks/useSessionPersistence";
import deviceSecureStore from "./deviceSecureStore";

beforeEach(() => deviceSecureStore.setItem(TOKEN_STORAGE_KEY, "token"));

test("a stored value can be read", async () => {
  expect(await deviceSecureStore.getItem(TOKEN_STORAGE_KEY)).toBe("token");
});

test("a value is stored for this device only", () => {
  expect(secureStoreModule.setValueWithKeyAsync).toHaveBeenCalledWith("token", TOKEN_STORAGE_KEY, {
    keychainAccessible: secureStoreModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("a removed value reads as null", async () => {
  await deviceSecureStore.removeItem(TOKEN_STORAGE_KEY);

  expect(await deviceSecureStore.getItem(TOKEN_STORAGE_KEY)).toBeNull();
});

test("a keychain failure reaches the caller", async () => {
  const error = createNativeError("ERR_KEY_CHAIN", "User interaction is not allowed.");
  secureStoreModule.getValueWithKeyAsync.mockRejectedValueOnce(error);

  await expect(deviceSecureStore.getItem(TOKEN_STORAGE_KEY)).rejects.toBe(error);
});

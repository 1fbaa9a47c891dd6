import { createNativeError, PERMISSION_RESPONSES } from "../../tests/support/native/expoModules";
import { imagePickerModule } from "../../tests/support/native/filePickers";
import deviceCamera from "./deviceCamera";

test.each([
  ["granted", true],
  ["denied", false],
  ["permanentlyDenied", false],
])("requestPermission resolves a %s permission as %s", async (name, expectedResult) => {
  imagePickerModule.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[name]);

  expect(await deviceCamera.requestPermission()).toBe(expectedResult);
});

test("requestPermission resolves a failed request as false", async () => {
  imagePickerModule.requestCameraPermissionsAsync.mockRejectedValue(
    createNativeError("E_NO_PERMISSIONS", "Permissions module is null"),
  );

  expect(await deviceCamera.requestPermission()).toBe(false);
});

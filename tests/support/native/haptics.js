import { installExpoModule } from "./expoModules";

export const hapticsModule = installExpoModule("ExpoHaptics", {
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
});

beforeEach(() => {
  hapticsModule.impactAsync.mockReset();
  hapticsModule.notificationAsync.mockReset();
});

// Reanimated's native module sets this global from the phone's setting before the library loads.
global._REANIMATED_IS_REDUCED_MOTION = true;

// In development, the library warns about the setting when it loads.
jest.spyOn(console, "warn").mockImplementationOnce(() => {});

// The test renderer has no native views to receive a command.
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  dispatchCommand: jest.fn(),
  findNodeHandle: () => 1,
}));

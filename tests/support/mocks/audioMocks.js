jest.mock("expo-audio", () => require("../audio").expoAudioMock);

import { act } from "@testing-library/react-native";

const READY_STATUS = {
  currentTime: 0,
  playing: false,
  isLoaded: true,
  isBuffering: false,
  didJustFinish: false,
  error: null,
};

const listeners = new Set();

/** The native player. It makes no sound, and reports only what `emitAudioStatus` sends. */
export const audioPlayerMock = {
  replace: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(async () => {}),
  setActiveForLockScreen: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener(eventName, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export const expoAudioMock = {
  createAudioPlayer: jest.fn(() => audioPlayerMock),
  setAudioModeAsync: jest.fn(async () => {}),
};

/** Sends a `playbackStatusUpdate` event, with `fields` merged over a loaded, paused status. */
export function emitAudioStatus(fields) {
  act(() => listeners.forEach((listener) => listener({ ...READY_STATUS, ...fields })));
}

import { act } from "@testing-library/react-native";
import { installExpoModule } from "./expoModules";

const READY_STATUS = {
  currentTime: 0,
  playing: false,
  isLoaded: true,
  isBuffering: false,
  didJustFinish: false,
  error: null,
};

const statusEmitter = new globalThis.expo.EventEmitter();

/** The methods of every native player. A player reports only what `emitAudioStatus` sends. */
export const audioPlayerMock = {
  replace: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(async () => {}),
  setActiveForLockScreen: jest.fn(),
  updateLockScreenMetadata: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener: (eventName, listener) => statusEmitter.addListener(eventName, listener),
};

class AudioPlayer {}
Object.assign(AudioPlayer.prototype, audioPlayerMock);

export const audioModule = installExpoModule("ExpoAudio", {
  AudioPlayer,
  AudioRecorder: class {},
  setAudioModeAsync: jest.fn(async () => {}),
});

/** Sends a `playbackStatusUpdate` event, with `fields` merged over a loaded, paused status. */
export function emitAudioStatus(fields) {
  act(() => statusEmitter.emit("playbackStatusUpdate", { ...READY_STATUS, ...fields }));
}

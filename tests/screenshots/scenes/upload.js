const path = require("node:path");
const {
  chooseFile,
  denyPermissions,
  pressButton,
  selectTab,
  stallUploads,
  waitForText,
} = require("../support/steps");

const BAND_EDITOR = { login: "band", path: "/band-editor/:band" };
const CLAIM = { login: "claimant", path: "/venues/:unclaimedVenue/claim" };
const PHOTO_PATH = path.resolve(__dirname, "../support/stage-photo.jpg");
const TRUNCATED_AUDIO = {
  name: "Night_Bus.mp3",
  mimeType: "audio/mpeg",
  buffer: Buffer.from("ID3"),
};

const choosePhoto = chooseFile("Add a photo", PHOTO_PATH);
const chooseProof = chooseFile("Photo library", PHOTO_PATH);
const chooseTrack = [selectTab("Tracks"), chooseFile("Add a track", TRUNCATED_AUDIO)];
const waitForProgress = waitForText("Uploading 60%");

module.exports = {
  track: { ...BAND_EDITOR, steps: chooseTrack },
  "track-progress": {
    ...BAND_EDITOR,
    steps: [stallUploads(), ...chooseTrack, pressButton("Upload track"), waitForProgress],
  },
  "track-invalid": { ...BAND_EDITOR, steps: [...chooseTrack, pressButton("Upload track")] },
  proof: { ...CLAIM, steps: [chooseProof, waitForText("Replace")] },
  "camera-denied": {
    ...CLAIM,
    steps: [denyPermissions(), pressButton("Take photo"), waitForText(/^Allow camera access/)],
    scrollTarget: "Take photo",
  },
  "proof-progress": {
    ...CLAIM,
    steps: [
      stallUploads(),
      chooseProof,
      waitForText("Replace"),
      pressButton("Send claim"),
      waitForProgress,
    ],
  },
  "photo-progress": { ...BAND_EDITOR, steps: [stallUploads(), choosePhoto, waitForProgress] },
  // The remaining scenes show the photo that this one stores on the server.
  photo: { ...BAND_EDITOR, steps: [choosePhoto, waitForText("Current photo")] },
  "photo-on-profile": { path: "/bands/:band" },
  "photo-in-list": { login: "fan", path: "/following" },
};

const { LIST_STATES } = require("../support/states");
const {
  chooseFile,
  disconnectNetwork,
  fillField,
  pressButton,
  selectTab,
} = require("../support/steps");

const BOOKINGS = { login: "band", path: "/bookings" };
const NEW_BAND = { login: "fan", path: "/band-editor" };
const EDITOR = { login: "band", path: "/band-editor/:band" };
const GIG_EDITOR = { login: "band", path: "/bands/:band/gig-editor" };
const AUDIO_FILE = { name: "Night_Bus.mp3", mimeType: "audio/mpeg", buffer: Buffer.from("ID3") };

module.exports = {
  introduction: {
    login: "fan",
    path: "/bookings",
    request: /^\/me/,
    states: ["loaded", "loading", "error", "signed-out"],
    isLong: true,
  },
  offers: { ...BOOKINGS, request: /^\/offers/, states: LIST_STATES, isLong: true },
  "offer-detail": {
    ...BOOKINGS,
    steps: [pressButton(/Details and rider/)],
    states: ["loaded", "long-names"],
  },
  apply: { ...BOOKINGS, steps: [pressButton("Apply")], states: ["loaded", "long-names"] },
  "apply-from-detail": {
    ...BOOKINGS,
    steps: [pressButton(/Details and rider/), pressButton("Apply for this date")],
  },
  "apply-invalid": {
    ...BOOKINGS,
    steps: [pressButton("Apply"), fillField("Asking fee", "lots"), pressButton("Send application")],
  },
  "apply-offline": {
    ...BOOKINGS,
    steps: [pressButton("Apply"), disconnectNetwork(), pressButton("Send application")],
  },
  applications: {
    ...BOOKINGS,
    steps: [selectTab("Applied")],
    request: /^\/applications/,
    states: LIST_STATES,
  },
  gigs: { ...BOOKINGS, steps: [selectTab("Gigs")], request: /\/gigs$/, states: LIST_STATES },
  "cancel-gig": { ...BOOKINGS, steps: [selectTab("Gigs"), pressButton("Cancel gig")] },
  switcher: { ...BOOKINGS, steps: [pressButton(/switch or edit$/)] },
  create: { ...NEW_BAND, isLong: true },
  "create-invalid": { ...NEW_BAND, steps: [pressButton("Create band")], isLong: true },
  "map-point": { ...NEW_BAND, steps: [pressButton("Choose on map")] },
  currency: { ...NEW_BAND, steps: [pressButton("Currency")] },
  edit: {
    ...EDITOR,
    request: /^\/me\/bands/,
    states: ["loaded", "loading", "error", "long-names"],
  },
  delete: { ...EDITOR, steps: [pressButton("Delete this band")], states: ["loaded", "long-names"] },
  "remove-photo": { ...EDITOR, steps: [pressButton(/^Remove .*photo/)], states: ["long-names"] },
  "edit-offers": { ...EDITOR, steps: [selectTab("Offers")], isLong: true },
  "edit-rider": { ...EDITOR, steps: [selectTab("Rider")], isLong: true },
  "add-gear": { ...EDITOR, steps: [selectTab("Rider"), pressButton("Add gear")] },
  "add-typed-gear": {
    ...EDITOR,
    steps: [
      selectTab("Rider"),
      pressButton("Add gear"),
      fillField("Search or type gear", "theremin"),
    ],
  },
  "edit-tracks": { ...EDITOR, steps: [selectTab("Tracks")] },
  "add-track": { ...EDITOR, steps: [selectTab("Tracks"), chooseFile("Add a track", AUDIO_FILE)] },
  "delete-track": { ...EDITOR, steps: [selectTab("Tracks"), pressButton(/^Delete /)] },
  "gig-editor": { ...GIG_EDITOR, isLong: true },
  "gig-editor-invalid": {
    ...GIG_EDITOR,
    steps: [selectTab("Somewhere else"), pressButton("Publish gig")],
  },
  "gig-venue": { ...GIG_EDITOR, steps: [pressButton("Venue")] },
  // Declining removes an offer, so this scene is the last.
  "declined-offers": {
    ...BOOKINGS,
    steps: [pressButton("Decline"), pressButton("Show declined offers")],
  },
};

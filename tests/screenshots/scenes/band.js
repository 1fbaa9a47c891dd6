const { FORM_STATES, LIST_STATES } = require("../support/states");
const {
  disconnectNetwork,
  fillField,
  pressButton,
  selectFakeLocation,
  selectTab,
} = require("../support/steps");

const BOOKINGS = { login: "band", path: "/bookings" };
const NEW_BAND = { login: "fan", path: "/band-editor" };
const EDITOR = { login: "band", path: "/band-editor/:band" };
const GIG_EDITOR = { login: "band", path: "/bands/:band/gig-editor" };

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
  agreements: { ...BOOKINGS, steps: [selectTab("Agreements")] },
  switcher: { ...BOOKINGS, steps: [pressButton(/switch or edit$/)] },
  create: { ...NEW_BAND, isLong: true },
  "create-invalid": { ...NEW_BAND, steps: [pressButton("Create band")], isLong: true },
  "map-point": { ...NEW_BAND, steps: [pressButton("Choose on map")] },
  "create-location-denied": {
    ...NEW_BAND,
    steps: [selectFakeLocation("Denied"), pressButton("Use my location")],
  },
  "create-discard": {
    ...NEW_BAND,
    steps: [fillField("Band name", "Night Bus"), pressButton("Back")],
  },
  currency: { ...NEW_BAND, steps: [pressButton("Currency")] },
  edit: {
    ...EDITOR,
    request: /^\/me\/bands/,
    states: [...FORM_STATES, "long-names"],
  },
  "edit-denied": { ...EDITOR, login: "fan" },
  delete: { ...EDITOR, steps: [pressButton("Delete this band")], states: ["loaded", "long-names"] },
  "remove-photo": { ...EDITOR, steps: [pressButton(/^Remove .*photo/)], states: ["long-names"] },
  "edit-offers": { ...EDITOR, steps: [selectTab("Offers")], isLong: true },
  "edit-rider": {
    ...EDITOR,
    steps: [selectTab("Rider")],
    request: /^\/me\/bands\//,
    states: ["loaded", "empty"],
    isLong: true,
  },
  "add-gear": {
    ...EDITOR,
    steps: [selectTab("Rider"), pressButton("Add gear")],
    request: /^\/gear$/,
    states: FORM_STATES,
  },
  "add-typed-gear": {
    ...EDITOR,
    steps: [
      selectTab("Rider"),
      pressButton("Add gear"),
      fillField("Search or type gear", "theremin"),
    ],
  },
  "edit-tracks": {
    ...EDITOR,
    steps: [selectTab("Tracks")],
    request: /^\/me\/bands\//,
    states: ["loaded", "empty"],
  },
  "delete-track": { ...EDITOR, steps: [selectTab("Tracks"), pressButton(/^Delete /)] },
  "gig-editor": { ...GIG_EDITOR, request: /^\/me\/bands/, states: FORM_STATES, isLong: true },
  "edit-gig": { ...BOOKINGS, steps: [selectTab("Gigs"), pressButton("Edit")] },
  "gig-editor-invalid": {
    ...GIG_EDITOR,
    steps: [selectTab("Somewhere else"), pressButton("Publish gig")],
  },
  "gig-venue": {
    ...GIG_EDITOR,
    steps: [pressButton("Venue")],
    request: /^\/venues$/,
    states: [...FORM_STATES, "empty"],
  },
  // Declining removes an offer, so this scene is the last.
  "declined-offers": {
    ...BOOKINGS,
    steps: [pressButton("Decline"), pressButton("Show declined offers")],
  },
};

const { DETAIL_STATES, LIST_STATES } = require("../support/states");
const {
  disconnectNetwork,
  fillField,
  misaddressMessages,
  pressButton,
  selectTab,
  waitForText,
} = require("../support/steps");

const NEGOTIATION = { login: "band", path: "/negotiations/:negotiation" };
const AGREEMENT = { login: "band", path: "/agreements/:agreement" };
const sendMessage = [fillField("Message", "Load-in at six?"), pressButton("Send")];

module.exports = {
  list: { login: "band", path: "/agreements", request: /^\/agreements/, states: LIST_STATES },
  record: { ...AGREEMENT, request: /^\/agreements/, states: DETAIL_STATES, isLong: true },
  "record-denied": { ...AGREEMENT, login: "fan" },
  "record-cancelled": {
    login: "venue",
    path: "/agreements",
    steps: [pressButton(/^Cedar & Wren.*ancel/)],
  },
  cancel: {
    ...AGREEMENT,
    steps: [pressButton("Cancel agreement")],
    states: ["loaded", "venue-unavailable"],
  },
  negotiation: { ...NEGOTIATION, request: /^\/applications/, states: DETAIL_STATES },
  "negotiation-signed": {
    login: "band",
    path: "/negotiations/:signedNegotiation",
    states: ["loaded", "venue-unavailable"],
  },
  "negotiation-closed": { login: "band", path: "/negotiations/:closedNegotiation" },
  "queued-message": {
    ...NEGOTIATION,
    steps: [disconnectNetwork(), ...sendMessage],
  },
  "failed-message": {
    ...NEGOTIATION,
    steps: [misaddressMessages(), ...sendMessage, waitForText("Not sent")],
  },
  "sign-out-unsent": {
    ...NEGOTIATION,
    steps: [
      misaddressMessages(),
      ...sendMessage,
      pressButton("Back"),
      selectTab("Profile"),
      pressButton("Settings"),
      pressButton(/^Sign out/),
    ],
  },
  "negotiation-denied": { ...NEGOTIATION, login: "fan" },
  "negotiation-waiting": { ...NEGOTIATION, login: "venue" },
  menu: { ...NEGOTIATION, steps: [pressButton("More options")] },
  withdraw: { ...NEGOTIATION, steps: [pressButton("More options"), pressButton(/^Withdraw/)] },
  "report-message": {
    ...NEGOTIATION,
    steps: [pressButton("More options"), pressButton(/^Report a message/)],
  },
  counter: { ...NEGOTIATION, steps: [pressButton("Counter")] },
  "counter-invalid": {
    ...NEGOTIATION,
    steps: [
      pressButton("Counter"),
      fillField("Cancellation notice", "1"),
      pressButton("Send proposal"),
    ],
  },
  sign: {
    ...NEGOTIATION,
    steps: [pressButton("Accept and sign")],
    states: ["loaded", "long-names"],
  },
  // Signing ends the negotiation, so this scene is the last.
  booked: { ...NEGOTIATION, steps: [pressButton("Accept and sign"), pressButton("Sign")] },
};

const { DETAIL_STATES, LIST_STATES } = require("../support/states");
const { disconnectNetwork, fillField, pressButton } = require("../support/steps");

const NEGOTIATION = { login: "band", path: "/negotiations/:negotiation" };
const AGREEMENT = { login: "band", path: "/agreements/:agreement" };

module.exports = {
  list: { login: "band", path: "/agreements", request: /^\/agreements/, states: LIST_STATES },
  record: { ...AGREEMENT, request: /^\/agreements/, states: DETAIL_STATES, isLong: true },
  "record-denied": { ...AGREEMENT, login: "fan" },
  cancel: { ...AGREEMENT, steps: [pressButton("Cancel agreement")] },
  negotiation: { ...NEGOTIATION, request: /^\/applications/, states: DETAIL_STATES },
  "negotiation-signed": { login: "band", path: "/negotiations/:signedNegotiation" },
  "negotiation-closed": { login: "band", path: "/negotiations/:closedNegotiation" },
  "queued-message": {
    ...NEGOTIATION,
    steps: [disconnectNetwork(), fillField("Message", "Load-in at six?"), pressButton("Send")],
  },
  menu: { ...NEGOTIATION, steps: [pressButton("More options")] },
  withdraw: { ...NEGOTIATION, steps: [pressButton("More options"), pressButton(/^Withdraw/)] },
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

const { DETAIL_STATES, FORM_STATES, LIST_STATES } = require("../support/states");
const {
  fillField,
  pressButton,
  pressControl,
  selectTab,
  waitForText,
} = require("../support/steps");

const BOOKINGS = { login: "venue", path: "/bookings" };
const SLOT = { login: "venue", path: "/slots/:slot" };
const SLOT_EDITOR = { login: "venue", path: "/venues/:venue/slot-editor" };
const EDITOR = { login: "venue", path: "/venue-editor/:venue" };
const SEARCH = { login: "claimant", path: "/venue-search" };
const NEW_VENUE = { login: "claimant", path: "/venue-editor" };
const NEW_CLAIM = { login: "claimant", path: "/venues/:unclaimedVenue/claim" };
const PENDING_CLAIM = { login: "claimant", path: "/venues/:pendingVenue/claim" };

module.exports = {
  slots: { ...BOOKINGS, request: /\/slots$/, states: LIST_STATES, isLong: true },
  "slots-unverified": { login: "claimant", path: "/bookings" },
  gigs: { ...BOOKINGS, steps: [selectTab("Gigs")] },
  agreements: { ...BOOKINGS, steps: [selectTab("Agreements")] },
  "remove-gig": { ...BOOKINGS, steps: [selectTab("Gigs"), pressButton("Remove")] },
  switcher: { login: "claimant", path: "/bookings", steps: [pressButton(/switch or edit$/)] },
  "publish-slot": { ...SLOT_EDITOR, request: /^\/me\/venues/, states: FORM_STATES, isLong: true },
  "publish-weekly-slots": {
    ...SLOT_EDITOR,
    steps: [
      pressButton("Date"),
      pressButton("Done"),
      pressControl("switch", "Repeat weekly"),
      pressControl("checkbox", "Indie"),
    ],
    scrollTarget: "Number of dates",
    isLong: true,
  },
  "publish-slot-invalid": { ...SLOT_EDITOR, steps: [pressButton("Publish slot")] },
  applications: { ...SLOT, request: /^\/slots/, states: DETAIL_STATES },
  "no-applications": { login: "venue", path: "/slots/:emptySlot" },
  "cancelled-slot": { login: "venue", path: "/slots/:cancelledSlot" },
  applicant: { ...SLOT, steps: [pressButton(/^Paper Lanterns/)], isLong: true },
  "reject-applicant": { ...SLOT, steps: [pressButton(/^Paper Lanterns/), pressButton("Reject")] },
  "slot-menu": { ...SLOT, steps: [pressButton("Slot options")] },
  "edit-slot": { ...SLOT, steps: [pressButton("Slot options"), pressButton("Edit slot")] },
  "withdraw-slot": { ...SLOT, steps: [pressButton("Slot options"), pressButton("Withdraw slot")] },
  search: { ...SEARCH, request: /^\/venues$/, states: [...FORM_STATES, "offline"] },
  "search-results": {
    ...SEARCH,
    steps: [fillField("Search venues", "copper"), waitForText(/^The Copper Heron/)],
    states: ["loaded", "long-names"],
  },
  "search-no-match": {
    ...SEARCH,
    steps: [fillField("Search venues", "qqqq"), waitForText("No venue by that name")],
  },
  create: { ...NEW_VENUE, isLong: true },
  "create-invalid": { ...NEW_VENUE, steps: [pressButton("Add venue")] },
  namesake: {
    ...NEW_VENUE,
    steps: [
      fillField("Venue name", "Warehouse Nine"),
      fillField("Address", "9 Foundry Ln"),
      pressButton("Use my location"),
      fillField("Capacity", "150"),
      pressButton("Add venue"),
    ],
  },
  edit: { ...EDITOR, request: /^\/me\/venues/, states: FORM_STATES, isLong: true },
  "choose-gear": { ...EDITOR, steps: [pressButton("Choose gear")] },
  "edit-locked": { login: "claimant", path: "/venue-editor/:pendingVenue" },
  "edit-denied": { ...EDITOR, login: "fan" },
  claim: {
    ...NEW_CLAIM,
    request: /^\/me\/venues/,
    states: [...FORM_STATES, "long-names"],
  },
  "claim-invalid": {
    ...NEW_CLAIM,
    steps: [pressButton("Send claim")],
    scrollTarget: "Add a document or a photo.",
  },
  "claim-pending": PENDING_CLAIM,
  "claim-withdraw": { ...PENDING_CLAIM, steps: [pressButton("Withdraw claim")] },
  "claim-rejected": { login: "claimant", path: "/venues/:rejectedVenue/claim" },
  "claim-approved": { login: "venue", path: "/venues/:venue/claim" },
  "claim-taken": { login: "claimant", path: "/venues/:venue/claim" },
};

const { DETAIL_STATES, LIST_STATES } = require("../support/states");
const {
  denyPermissions,
  pressButton,
  selectFakeLocation,
  selectTab,
  waitForText,
} = require("../support/steps");

const LIVE_GIG = { login: "fan", path: "/gigs/:liveGig" };
const UPCOMING_GIG = { login: "fan", path: "/gigs/:upcomingGig" };
const PLANS = { login: "fan", path: "/plans" };
const RADIO = { login: "fan", path: "/radio" };

module.exports = {
  gig: {
    ...LIVE_GIG,
    request: /^\/(gigs|plans)/,
    states: [...DETAIL_STATES, "signed-out"],
    isLong: true,
  },
  "gig-upcoming": { ...UPCOMING_GIG, states: ["loaded", "signed-out"] },
  "report-gig": { ...UPCOMING_GIG, steps: [pressButton("Report this gig")] },
  "gig-cancelled": { login: "fan", path: "/gigs/:cancelledGig" },
  "gig-past": { login: "fan", path: "/gigs/:pastGig" },
  "gig-missing": { path: "/gigs/00000000-0000-4000-8000-000000000000" },
  "gig-broken-link": { path: "/gigs/not-an-id" },
  "gig-too-far": { ...LIVE_GIG, steps: [selectFakeLocation("1 km away")] },
  "gig-location-denied": { ...LIVE_GIG, steps: [selectFakeLocation("Denied")] },
  "gig-location-imprecise": {
    ...LIVE_GIG,
    steps: [selectFakeLocation("Imprecise")],
    scrollTarget: "Your location is approximate",
  },
  "calendar-denied": {
    ...UPCOMING_GIG,
    steps: [denyPermissions(), pressButton("Remind me"), waitForText(/Allow calendar access/)],
  },
  "remove-reminder": {
    ...UPCOMING_GIG,
    steps: [pressButton("Remind me"), pressButton("Reminder set")],
  },
  "band-profile": {
    login: "fan",
    path: "/bands/:band",
    request: /^\/bands/,
    scrollTarget: "No gigs coming up",
    states: LIST_STATES,
    isLong: true,
  },
  "venue-profile": {
    login: "fan",
    path: "/venues/:venue",
    request: /^\/venues/,
    scrollTarget: "No gigs coming up",
    states: LIST_STATES,
    isLong: true,
  },
  "venue-gear": { path: "/venues/:venue", steps: [pressButton(/^Gear/)] },
  "venue-unverified": { path: "/venues/:unclaimedVenue" },
  plans: {
    ...PLANS,
    request: /^\/plans/,
    states: [...LIST_STATES, "unreachable", "signed-out"],
    isLong: true,
  },
  "plans-location-denied": { ...PLANS, steps: [selectFakeLocation("Denied")] },
  radio: { ...RADIO, request: /^\/radio/, states: [...LIST_STATES, "signed-out"] },
  "radio-queue": { ...RADIO, steps: [pressButton("Up next")] },
  "player-bar": { ...RADIO, steps: [pressButton(/^Play /), selectTab("Plans")] },
  "check-ins": { login: "fan", path: "/check-ins", request: /^\/checkins/, states: LIST_STATES },
  following: { login: "fan", path: "/following", request: /^\/follows$/, states: LIST_STATES },
  // Checking in changes the live gig, so these scenes are the last.
  "checked-in": { ...LIVE_GIG, steps: [pressButton("Check in")] },
  "first-badge": {
    ...LIVE_GIG,
    login: "claimant",
    steps: [pressButton("Check in"), waitForText("New badge")],
  },
};

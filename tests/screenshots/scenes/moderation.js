const { LIST_STATES } = require("../support/states");
const { pressButton, pressControl, selectTab, submitCode } = require("../support/steps");

const CLAIMS = { login: "moderator", path: "/moderation/claims" };
const REPORTS = { login: "moderator", path: "/moderation/reports" };
const SUSPENSIONS = { login: "moderator", path: "/moderation/suspensions" };
const BAND_PROFILE = { login: "fan", path: "/bands/:band" };
const openMenu = pressButton("Report or block");
const signInAsSuspended = submitCode("curtis.bell@example.com");

// The lists of blocks and suspensions show what the scenes above them create.
module.exports = {
  menu: { ...BAND_PROFILE, steps: [openMenu] },
  report: { ...BAND_PROFILE, steps: [openMenu, pressButton(/^Report this band/)] },
  "report-invalid": {
    ...BAND_PROFILE,
    steps: [openMenu, pressButton(/^Report this band/), pressButton("Send report")],
  },
  "report-track": { ...BAND_PROFILE, steps: [openMenu, pressButton(/^Report a track/)] },
  block: {
    ...BAND_PROFILE,
    steps: [openMenu, pressButton(/^Block/)],
    states: ["loaded", "long-names"],
  },
  blocked: { ...BAND_PROFILE, steps: [openMenu, pressButton(/^Block/), pressButton("Block them")] },
  blocks: { login: "fan", path: "/settings/blocked", request: /^\/blocks/, states: LIST_STATES },
  reports: { ...REPORTS, request: /^\/moderation/, states: LIST_STATES, isLong: true },
  "dismiss-report": { ...REPORTS, steps: [pressButton("Dismiss")] },
  "uphold-invalid": {
    ...REPORTS,
    steps: [pressButton("Take action"), pressButton("Uphold report")],
  },
  upheld: {
    ...REPORTS,
    steps: [
      pressButton("Take action"),
      pressControl("switch", "Suspend the account"),
      pressButton("Uphold report"),
      selectTab("Upheld"),
    ],
  },
  suspensions: { ...SUSPENSIONS, request: /^\/moderation/, states: LIST_STATES },
  "suspended-sign-in": { path: "/profile", steps: signInAsSuspended },
  "suspended-delete-dialog": {
    path: "/profile",
    steps: [...signInAsSuspended, pressButton(/^Delete my account/)],
  },
  "lift-suspension": { ...SUSPENSIONS, steps: [pressButton(/^Lift /)] },
  claims: { ...CLAIMS, request: /^\/moderation/, states: LIST_STATES },
  "claims-denied": { ...CLAIMS, login: "fan" },
  "claims-approved": { ...CLAIMS, steps: [selectTab("Approved")] },
  "claims-rejected": { ...CLAIMS, steps: [selectTab("Rejected")] },
  "approve-claim": { ...CLAIMS, steps: [pressButton("Approve")] },
  "reject-claim-invalid": {
    ...CLAIMS,
    steps: [pressButton("Reject"), pressButton("Reject claim")],
  },
};

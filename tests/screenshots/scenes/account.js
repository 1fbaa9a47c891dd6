const { DETAIL_STATES } = require("../support/states");
const {
  denyPermissions,
  disconnectNetwork,
  fillField,
  pickDate,
  pressButton,
  requestCode,
  submitCode,
  waitForText,
} = require("../support/steps");

const PROFILE = { login: "fan", path: "/profile" };
const DELETE_ACCOUNT = { login: "fan", path: "/settings/delete-account" };
const INBOX = { login: "band", path: "/inbox" };

module.exports = {
  "sign-in": { path: "/profile", steps: [pressButton("Sign in")] },
  "sign-in-invalid": { path: "/profile", steps: requestCode("ana.example.com") },
  "sign-in-offline": {
    path: "/profile",
    steps: [disconnectNetwork(), ...requestCode("ana@example.com")],
  },
  code: { path: "/profile", steps: requestCode("ana@example.com") },
  "code-invalid": {
    path: "/profile",
    steps: [...requestCode("ben@example.com"), fillField("6-digit code", "000000")],
  },
  "sign-up": { path: "/profile", steps: submitCode("cleo@example.com") },
  "sign-up-invalid": {
    path: "/profile",
    steps: [...submitCode("dara@example.com"), pressButton("Create account")],
  },
  "sign-up-underage": {
    path: "/profile",
    steps: [
      ...submitCode("finn@example.com"),
      fillField("Your name", "Finn"),
      pickDate("Date of birth", `${new Date().getFullYear() - 12}-03-14`),
      pressButton("Create account"),
    ],
  },
  "sign-up-roles": {
    path: "/profile",
    steps: [
      ...submitCode("eli@example.com"),
      fillField("Your name", "Eli"),
      pickDate("Date of birth", "1990-03-14"),
      pressButton("Create account"),
    ],
  },
  profile: {
    ...PROFILE,
    request: /^\/me\/progress/,
    states: [...DETAIL_STATES, "signed-out"],
    isLong: true,
  },
  "new-profile": { ...PROFILE, login: "moderator", isLong: true },
  app: { ...PROFILE, request: /^\/me$/, states: ["crashed"] },
  styles: { ...PROFILE, steps: [pressButton(/^Styles you like/)] },
  "name-invalid": {
    ...PROFILE,
    steps: [pressButton(/^Display name/), fillField("Your name", ""), pressButton("Save name")],
  },
  "discard-changes": {
    ...PROFILE,
    steps: [pressButton(/^Display name/), fillField("Your name", "Noor"), pressButton("Close")],
  },
  inbox: {
    ...INBOX,
    request: /^\/notifications/,
    states: ["loaded", "loading", "empty", "error", "offline", "signed-out"],
  },
  "inbox-settings": { ...INBOX, steps: [pressButton("Notification settings")] },
  settings: {
    login: "fan",
    path: "/settings",
    states: ["loaded", "offline", "signed-out"],
    isLong: true,
  },
  "notifications-blocked": {
    login: "fan",
    path: "/settings",
    steps: [denyPermissions(), waitForText(/^Turned off/)],
  },
  about: { path: "/about", isLong: true },
  "delete-account": DELETE_ACCOUNT,
  "delete-account-dialog": { ...DELETE_ACCOUNT, steps: [pressButton("Delete my account")] },
};

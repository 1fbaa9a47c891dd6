const { getEmailedCode } = require("../../e2e/support/actions");
const { DETAIL_STATES } = require("../support/states");
const { fillField, pickDate, pressButton } = require("../support/steps");

const PROFILE = { login: "fan", path: "/profile" };
const DELETE_ACCOUNT = { login: "fan", path: "/settings/delete-account" };
const INBOX = { login: "band", path: "/inbox" };

function requestCode(email) {
  return [pressButton("Sign in"), fillField("Email", email), pressButton("Email me a code")];
}

function submitCode(email) {
  const fillCode = async (page) => fillField("6-digit code", await getEmailedCode(email))(page);
  return [...requestCode(email), fillCode];
}

module.exports = {
  "sign-in": { path: "/profile", steps: [pressButton("Sign in")] },
  "sign-in-invalid": { path: "/profile", steps: requestCode("ana.example.com") },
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
  about: { path: "/about", isLong: true },
  "delete-account": DELETE_ACCOUNT,
  "delete-account-dialog": { ...DELETE_ACCOUNT, steps: [pressButton("Delete my account")] },
};

const {
  fillField,
  pressButton,
  pressControl,
  selectFakeLocation,
  waitForText,
} = require("../support/steps");

const openAreaPicker = pressButton(/^Area: /);

module.exports = {
  pins: {
    path: "/",
    request: /^\/gigs/,
    states: ["loaded", "loading", "empty", "error", "offline", "unreachable"],
  },
  "gig-card": {
    path: "/",
    steps: [pressButton(/^When: /), pressControl("radio", "Weekend"), pressButton(/ at .*, /)],
    states: ["loaded", "long-names"],
  },
  "several-gigs": {
    path: "/",
    steps: [pressButton(/^\d+ gigs at /)],
    states: ["loaded", "long-names"],
  },
  "style-filter": { path: "/", steps: [pressControl("checkbox", /^Rock/)] },
  "pick-a-day": { path: "/", steps: [pressButton(/^When: /), pressControl("radio", "Pick a day")] },
  "out-of-town": { path: "/", steps: [selectFakeLocation("Out of town"), pressButton("Near me")] },
  "no-signal": {
    path: "/",
    steps: [selectFakeLocation("No signal"), pressButton("Near me"), waitForText("Where are you?")],
  },
  "another-town": {
    path: "/",
    steps: [openAreaPicker, fillField("Town or postcode", "leeds"), pressButton(/^Leeds/)],
  },
  when: { path: "/", steps: [pressButton(/^When: /)] },
  area: { path: "/", steps: [openAreaPicker] },
  "area-results": {
    path: "/",
    steps: [openAreaPicker, fillField("Town or postcode", "san"), waitForText(/^San Antonio/)],
  },
  "area-search": {
    path: "/",
    steps: [openAreaPicker, fillField("Town or postcode", "san")],
    request: /^\/places$/,
    states: ["loading", "error"],
  },
  "area-no-match": {
    path: "/",
    steps: [openAreaPicker, fillField("Town or postcode", "qqqq"), waitForText("No matching area")],
  },
  "location-denied": { path: "/", steps: [selectFakeLocation("Denied"), pressButton("Near me")] },
  list: {
    path: "/",
    steps: [pressButton(/^List /)],
    request: /^\/gigs$/,
    states: ["loaded", "empty", "offline", "long-names"],
  },
};

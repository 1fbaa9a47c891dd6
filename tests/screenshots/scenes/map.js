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
    request: /^\/gigs$/,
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
  when: { path: "/", steps: [pressButton(/^When: /)] },
  area: { path: "/", steps: [openAreaPicker] },
  "area-results": {
    path: "/",
    steps: [openAreaPicker, fillField("Town or postcode", "san"), waitForText(/^San Antonio/)],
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

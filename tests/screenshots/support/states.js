const { disconnectNetwork, waitForText } = require("./steps");

const MAX_NAME_LENGTH = 80;
const NAME_PADDING =
  " and the Extraordinarily Wonderful Midnight Company of Greater Williamson County";
const NAME_FIELDS = [
  "bandName",
  "placeName",
  "displayName",
  "bookedBandName",
  "contentTitle",
  "label",
];
const PHOTO_FIELDS = ["photoUrl", "bandPhotoUrl"];
const PHOTO_URL = "/media/photos/bright-photo.svg";
const SERVER_ERROR = {
  code: "internal_error",
  message: "Something went wrong on our side. Please try again.",
};

function rewriteResponse(reviveValue) {
  return async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: JSON.parse(await response.text(), reviveValue) });
  };
}

function removeItems(key, value) {
  const emptyPage = {
    items: [],
    nextCursor: null,
    totalCount: 0,
    styleCounts: {},
    unreadCount: 0,
    tracks: [],
    riderItems: [],
    gearEntries: [],
  };
  const isNearestGigTown = key === "town" && typeof value === "object";
  if (isNearestGigTown) return null;
  return key in emptyPage ? emptyPage[key] : value;
}

function addLongNamesAndPhotos(key, value) {
  const isProfileName = key === "name" && "photoUrl" in this;
  if (isProfileName || NAME_FIELDS.includes(key)) {
    return value && value.padEnd(MAX_NAME_LENGTH, NAME_PADDING);
  }
  return PHOTO_FIELDS.includes(key) ? PHOTO_URL : value;
}

function markVenueUnavailable(key, value) {
  if (key === "allowedActions") return value.filter((action) => action !== "message");
  return { isNoticeWaived: true, unavailableParties: ["venue"] }[key] ?? value;
}

/**
 * The states that a scene can list. `handleRequest` answers the GET requests whose path matches the
 * state's or else the scene's `request`, and `steps` follow the scene's own. `showsContent` adds
 * the wide, large-text and tall displays.
 */
const STATES = {
  loaded: { showsContent: true },
  loading: { handleRequest: () => {}, staysPending: true },
  empty: { handleRequest: rewriteResponse(removeItems) },
  error: {
    handleRequest: (route) => route.fulfill({ status: 500, json: SERVER_ERROR }),
    steps: [waitForText(SERVER_ERROR.message)],
  },
  // The server cannot be reached and nothing is cached.
  unreachable: { handleRequest: (route) => route.abort() },
  offline: { steps: [disconnectNetwork(), waitForText(/^You.re offline/)] },
  "signed-out": { isSignedOut: true, showsContent: true },
  // React throws when it renders an object as text.
  crashed: {
    handleRequest: rewriteResponse((key, value) => (key === "displayName" ? {} : value)),
    steps: [waitForText("Something went wrong")],
    expectedError: /TypeError|not valid as a React child/,
  },
  "venue-unavailable": {
    handleRequest: rewriteResponse(markVenueUnavailable),
    request: /^\/(agreements|applications)/,
  },
  "long-names": {
    handleRequest: rewriteResponse(addLongNamesAndPhotos),
    request: /^(?!.*(media|proof))/,
    showsContent: true,
  },
};

const FORM_STATES = ["loaded", "loading", "error"];
const DETAIL_STATES = [...FORM_STATES, "offline", "long-names"];
const LIST_STATES = [...DETAIL_STATES, "empty"];

module.exports = { DETAIL_STATES, FORM_STATES, LIST_STATES, PHOTO_URL, STATES };

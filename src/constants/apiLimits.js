// The server enforces these limits. The app repeats them to shape its inputs, and
// apiLimits.test.js checks them against openapi.json.

export const MAX_BAND_STYLE_COUNT = 3;
export const MAX_TRACK_COUNT = 20;
export const MAX_TRACK_TITLE_LENGTH = 80;

export const MAX_RIDER_ITEM_COUNT = 100;
export const MAX_RIDER_ITEM_NAME_LENGTH = 80;
export const MAX_RIDER_ITEM_QUANTITY = 99;

export const CANCEL_NOTICE_DAYS_RANGE = { minimum: 2, maximum: 365 };
export const DURATION_MINUTES_RANGE = { minimum: 15, maximum: 720 };
export const MAX_WEEK_COUNT = 26;
export const MAX_MESSAGE_LENGTH = 2000;

export const MAX_SEARCH_RADIUS_KM = 500;
export const MAX_PLACE_QUERY_LENGTH = 200;
export const MAX_VENUE_QUERY_LENGTH = 80;
export const MAX_RECENT_TRACK_COUNT = 50;

export const MAX_DOCUMENT_MEGABYTES = 15;
export const MAX_AUDIO_MEGABYTES = 60;

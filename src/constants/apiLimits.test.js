import openApiDocument from "../../server/openapi.json";
import * as limits from "./apiLimits";
import { GEAR_CATEGORIES } from "./gear";
import { MUSIC_STYLES } from "./musicStyles";
import { REPORT_REASONS } from "./reportReasons";

const { schemas } = openApiDocument.components;

test.each([
  ["BandCreate", "styles", { maxItems: limits.MAX_BAND_STYLE_COUNT }],
  ["BandCreate", "riderItems", { maxItems: limits.MAX_RIDER_ITEM_COUNT }],
  ["OwnedBand", "tracks", { maxItems: limits.MAX_TRACK_COUNT }],
  ["MessageResponse", "body", { maxLength: limits.MAX_MESSAGE_LENGTH }],
  ["RiderItemFields", "name", { maxLength: limits.MAX_RIDER_ITEM_NAME_LENGTH }],
  ["RiderItemFields", "quantity", { maximum: limits.MAX_RIDER_ITEM_QUANTITY }],
  ["SlotCreate", "cancelNoticeDays", limits.CANCEL_NOTICE_DAYS_RANGE],
  ["SlotCreate", "durationMinutes", limits.DURATION_MINUTES_RANGE],
  ["SlotCreate", "weekCount", { maximum: limits.MAX_WEEK_COUNT }],
])("the server limits %s.%s to %j", (schemaName, fieldName, expectedLimit) => {
  expect(schemas[schemaName].properties[fieldName]).toMatchObject(expectedLimit);
});

test.each([
  ["/gigs", "radius", { maximum: limits.MAX_SEARCH_RADIUS_KM }],
  ["/places", "query", { maxLength: limits.MAX_PLACE_QUERY_LENGTH }],
  ["/venues", "query", { maxLength: limits.MAX_VENUE_QUERY_LENGTH }],
  ["/radio/queue", "recentTrackId", { maxItems: limits.MAX_RECENT_TRACK_COUNT }],
])("GET %s limits %s to %j", (path, parameterName, expectedLimit) => {
  const { parameters } = openApiDocument.paths[path].get;
  const { schema } = parameters.find(({ name }) => name === parameterName);

  expect(schema.anyOf?.[0] ?? schema).toMatchObject(expectedLimit);
});

test.each([
  ["/bands/{band_id}/tracks", "title", limits.MAX_TRACK_TITLE_LENGTH],
  ["/bands/{band_id}/tracks", "audio", limits.MAX_AUDIO_MEGABYTES * 2 ** 20],
  ["/venues/{venue_id}/claims", "proof", limits.MAX_DOCUMENT_MEGABYTES * 2 ** 20],
])("POST %s limits the length of %s to %i", (path, fieldName, expectedLength) => {
  const { schema } = openApiDocument.paths[path].post.requestBody.content["multipart/form-data"];

  expect(schema.properties[fieldName].maxLength).toBe(expectedLength);
});

test.each([
  ["StyleId", MUSIC_STYLES],
  ["GearCategory", GEAR_CATEGORIES],
  ["ReportReason", REPORT_REASONS],
])("the app has an option for each %s", (schemaName, options) => {
  expect(new Set(options.map(({ id }) => id))).toEqual(new Set(schemas[schemaName].enum));
});

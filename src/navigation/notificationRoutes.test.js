import openApiDocument from "../../server/openapi.json";
import { getNotificationRoute, isEventOnScreen, isNotificationScreen } from "./notificationRoutes";

const IDS = {
  gigId: "gig",
  bandId: "band",
  venueId: "venue",
  slotId: "slot",
  applicationId: "application",
  agreementId: "agreement",
};

const EXPECTED_ROUTES = {
  matching_offer: ["Bookings", { slotId: "slot", segment: "offers" }],
  slot_reopened: ["Bookings", { slotId: "slot", segment: "offers" }],
  slot_changed: ["Bookings", { bandId: "band", segment: "applied" }],
  new_application: ["SlotApplications", { slotId: "slot", applicationId: "application" }],
  application_decision: ["SlotApplications", { slotId: "slot", applicationId: "application" }],
  message: ["Negotiation", { applicationId: "application" }],
  proposal: ["Negotiation", { applicationId: "application" }],
  signature: ["Negotiation", { applicationId: "application" }],
  agreement_active: ["AgreementDetail", { agreementId: "agreement" }],
  agreement_cancelled: ["AgreementDetail", { agreementId: "agreement" }],
  party_unavailable: ["AgreementDetail", { agreementId: "agreement" }],
  claim_submitted: ["ModerationClaims", {}],
  report_submitted: ["ModerationReports", {}],
  claim_decision: ["VenueClaim", { venueId: "venue" }],
  gig_listed_at_venue: ["Bookings", { venueId: "venue", segment: "gigs" }],
  gig_changed: ["GigDetail", { gigId: "gig" }],
  gig_cancelled: ["GigDetail", { gigId: "gig" }],
  followed_band_gig: ["GigDetail", { gigId: "gig" }],
  content_removed: ["Inbox", {}],
};

test.each(openApiDocument.components.schemas.NotificationType.enum)("%s has a route", (type) => {
  const { name, params } = getNotificationRoute({ type, ...IDS });

  expect([name, params]).toEqual(EXPECTED_ROUTES[type]);
});

test("a decision for a band opens the band's applications", () => {
  const route = getNotificationRoute({ type: "application_decision", ...IDS, venueId: null });

  expect(route).toEqual({ name: "Bookings", params: { bandId: "band", segment: "applied" } });
});

test.each([
  ["application", true],
  ["other", false],
])("the thread with applicationId=%s is a message's screen: %s", (applicationId, expected) => {
  const route = { name: "Negotiation", params: { applicationId } };

  expect(isNotificationScreen(route, { type: "message", ...IDS })).toBe(expected);
});

test.each([
  ["Negotiation", { applicationId: "application" }, true],
  ["Negotiation", { applicationId: "other" }, false],
  ["AgreementDetail", { agreementId: "agreement" }, true],
  ["Map", undefined, false],
])("the second signature is on the %s screen with %j: %s", (name, params, expected) => {
  expect(isEventOnScreen({ name, params }, { type: "agreement_active", ...IDS })).toBe(expected);
});

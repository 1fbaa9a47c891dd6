import { StackActions } from "@react-navigation/native";

/** @param {import("../lib/apiTypes").NotificationResponse} notification */
export function getNotificationRoute(notification) {
  const { type, gigId, bandId, venueId, slotId, applicationId, agreementId } = notification;
  switch (type) {
    case "matching_offer":
    case "slot_reopened":
      return { name: "Bookings", params: { slotId, segment: "offers" } };
    case "new_application":
      return { name: "SlotApplications", params: { slotId, applicationId } };
    case "application_decision":
      // Only the venue's notification, which reports a withdrawal, has a venueId.
      return venueId
        ? { name: "SlotApplications", params: { slotId, applicationId } }
        : { name: "Bookings", params: { bandId, segment: "applied" } };
    case "slot_changed":
      return { name: "Bookings", params: { bandId, segment: "applied" } };
    case "message":
    case "proposal":
    case "signature":
      return { name: "Negotiation", params: { applicationId } };
    case "agreement_active":
    case "agreement_cancelled":
    case "party_unavailable":
      return { name: "AgreementDetail", params: { agreementId } };
    case "claim_submitted":
      return { name: "ModerationClaims", params: {} };
    case "report_submitted":
      return { name: "ModerationReports", params: {} };
    case "claim_decision":
      return { name: "VenueClaim", params: { venueId } };
    case "gig_listed_at_venue":
      return { name: "Bookings", params: { venueId, segment: "gigs" } };
    case "gig_changed":
    case "gig_cancelled":
    case "followed_band_gig":
      return { name: "GigDetail", params: { gigId } };
    default:
      // Removed content has no screen, and neither has a type from a newer server.
      return { name: "Inbox", params: {} };
  }
}

export function isNotificationScreen(route, notification) {
  const { name, params } = getNotificationRoute(notification);
  return (
    route?.name === name &&
    Object.entries(params).every(([key, value]) => route.params?.[key] === value)
  );
}

/** True if `route` shows the notification's event as it happens, so that an alert would repeat it. */
export function isEventOnScreen(route, notification) {
  if (route?.name === "Negotiation") {
    return route.params.applicationId === notification.applicationId;
  }
  return route?.name === "AgreementDetail" && isNotificationScreen(route, notification);
}

export function openNotificationScreen(navigation, notification) {
  const { name, params } = getNotificationRoute(notification);
  if (name === "Bookings") {
    navigation.dispatch(StackActions.popTo("Tabs", { screen: name, params }));
  } else if (name === "Inbox") {
    navigation.navigate(name);
  } else {
    // `navigate` would reuse the current screen, and with it another thread's draft.
    navigation.dispatch(StackActions.push(name, params));
  }
}

import { formatRecordTime } from "./dateFormats";

/** @import { AgreementResponse, ProposalResponse } from "../lib/apiTypes" */

export const PARTY_LABELS = { band: "Band", venue: "Venue" };

/** @param {AgreementResponse} agreement */
export function getOtherParty({ viewerParty }) {
  return viewerParty === "band" ? "venue" : "band";
}

/** @param {AgreementResponse} agreement */
export function getOtherPartyName(agreement) {
  return agreement[getOtherParty(agreement)].name;
}

/** `as Paper Lanterns` or `at The Copper Heron` */
export function describeViewerRole({ viewerParty, band, venue }) {
  return viewerParty === "band" ? `as ${band.name}` : `at ${venue.name}`;
}

export function isCurrentAgreement({ state }) {
  return state === "pending_signatures" || state === "active";
}

/** @param {AgreementResponse} agreement */
export function hasSigned({ bandSignedAt, venueSignedAt }, party) {
  return (party === "band" ? bandSignedAt : venueSignedAt) !== null;
}

/**
 * Returns the props of the agreement's StatusPill.
 *
 * @param {AgreementResponse} agreement
 */
export function getAgreementStatus(agreement) {
  const { state, cancelledBy, lateCancel, allowedActions, viewerParty } = agreement;
  if (state === "active") return { label: "Booked", tone: "success" };
  if (state === "completed") return { label: "Completed", tone: "neutral" };
  if (cancelledBy) return { label: lateCancel ? "Cancelled late" : "Cancelled", tone: "danger" };
  if (state === "cancelled") return { label: "Not signed", tone: "neutral" };
  if (allowedActions.includes("sign")) return { label: "Your turn", tone: "warning" };
  if (hasSigned(agreement, viewerParty)) return { label: "Their turn", tone: "info" };
  return { label: "Date passed", tone: "warning" };
}

/** @param {ProposalResponse} proposal */
export function describeProposalSource({ version, authorParty }) {
  return version === 1 ? "Opening terms" : `From the ${authorParty}`;
}

export function formatNotice(cancelNoticeDays) {
  return `${cancelNoticeDays} days’ notice`;
}

/** Cancelling exactly at the deadline is on time. */
export function isPastCancelDeadline({ cancelDeadline }, nowMs) {
  return nowMs > Date.parse(cancelDeadline);
}

/** @param {AgreementResponse} agreement An agreement with a `cancelledByParty`. */
export function describeCancellation(agreement) {
  const { cancelledByParty, cancelledAtLocal } = agreement;
  const timing = describeCancellationTiming(agreement);
  return `${agreement[cancelledByParty].name} cancelled on ${formatRecordTime(cancelledAtLocal)}, ${timing}.`;
}

function describeCancellationTiming(agreement) {
  if (agreement.lateCancel) return "after the deadline";
  const wasNoticeWaived = isPastCancelDeadline(agreement, Date.parse(agreement.cancelledAt));
  return wasNoticeWaived ? "with no notice required" : "with the agreed notice";
}

import { getAgreementStatus } from "./agreementText";
import { formatLocal, formatRelativeTime } from "./dateFormats";
import { formatFee } from "./numberFormats";

export const SLOT_STATUSES = {
  open: { label: "Open", tone: "success" },
  negotiating: { label: "Negotiating", tone: "warning" },
  filled: { label: "Filled", tone: "info" },
  withdrawn: { label: "Withdrawn", tone: "neutral" },
  expired: { label: "Expired", tone: "neutral" },
};

const CLOSURE_LABELS = {
  rejected_by_venue: "Rejected",
  withdrawn_by_band: "Withdrawn",
  slot_filled: "Not chosen",
  slot_withdrawn: "Slot withdrawn",
  slot_expired: "Expired",
};

/** Returns the props of the application's StatusPill. */
export function getApplicationStatus({ state, closureReason, agreement, viewerParty }) {
  if (closureReason) return { label: CLOSURE_LABELS[closureReason], tone: "neutral" };
  if (agreement?.state === "active") return { label: "Booked", tone: "success" };
  if (agreement) return getAgreementStatus(agreement);
  if (state === "shortlisted") return { label: "Shortlisted", tone: "info" };
  return viewerParty === "venue"
    ? { label: "New", tone: "success" }
    : { label: "Sent", tone: "info" };
}

/** `9:00 PM · $450` */
export function formatTimeAndFee({ startsAtLocal, feeOffered, bookedFee, currency }) {
  return `${formatLocal(startsAtLocal, "time")} · ${formatFee(bookedFee ?? feeOffered, currency)}`;
}

/** `Closes in 4 days` */
export function describeDeadline({ applyBy }, nowMs) {
  return Date.parse(applyBy) > nowMs
    ? `Closes ${formatRelativeTime(applyBy, nowMs)}`
    : "Applications closed";
}

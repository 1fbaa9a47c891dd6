import {
  PARTY_LABELS,
  describeCancellation,
  describeProposalSource,
  formatNotice,
  getAgreementStatus,
} from "./agreementText";
import { formatLocal, formatRecordTime } from "./dateFormats";
import { buildHtmlDocument, html, renderDefinitionList } from "./htmlDocument";
import { getLocalDate } from "./localDates";
import { formatFee } from "./numberFormats";
import { formatVenueAddress } from "./venueFormats";

/**
 * @param {import("../lib/apiTypes").AgreementDetail} agreement
 * @returns {{html: string, fileName: string}}
 */
export function buildAgreementPdf(agreement) {
  const { id, band, venue, startsAtLocal, timeZone } = agreement;
  return {
    fileName: `${getLocalDate(startsAtLocal)} ${band.name} agreement.pdf`,
    html: buildHtmlDocument({
      overline: "Performance agreement",
      title: `${band.name} at ${venue.name}`,
      subtitle: `${formatLocal(startsAtLocal, "longWeekday")}, ${formatRecordTime(startsAtLocal)}`,
      body: [renderTerms(agreement), renderSignatures(agreement), renderProposals(agreement)],
      footer: `Times are local to the venue (${timeZone}). Earshot takes no commission and handles no payment. Agreement ${id}.`,
    }),
  };
}

function renderSection(title, rows) {
  return html`<h2>${title}</h2>
    ${renderDefinitionList(rows)}`;
}

function renderTerms(agreement) {
  const { band, venue } = agreement;
  return renderSection("Terms", [
    ["Band", band.name],
    ["Venue", `${venue.name}, ${formatVenueAddress(venue)}`],
    ["Start", formatRecordTime(agreement.startsAtLocal)],
    ["Length", `${agreement.durationMinutes} minutes`],
    ["Fee", `${formatFee(agreement.fee, agreement.currency)} (${agreement.currency})`],
    ["Cancellation", formatNotice(agreement.cancelNoticeDays)],
    ["Cancellation deadline", formatRecordTime(agreement.cancelDeadlineLocal)],
  ]);
}

function renderSignatures(agreement) {
  // The document is shared, so it cannot say whose turn it is.
  const { label, tone } =
    agreement.state === "pending_signatures"
      ? { label: "Draft: not yet signed by both sides", tone: "warning" }
      : getAgreementStatus(agreement);
  const formatSignature = (time) => (time ? `Signed ${formatRecordTime(time)}` : "No signature");
  return renderSection("Signatures", [
    ["Status", html`<span class="pill ${tone}">${label}</span>`],
    [PARTY_LABELS.band, formatSignature(agreement.bandSignedAtLocal)],
    [PARTY_LABELS.venue, formatSignature(agreement.venueSignedAtLocal)],
    ["Cancelled", agreement.cancelledByParty && describeCancellation(agreement)],
    ["Reason", agreement.cancelReason],
  ]);
}

function renderProposals({ proposals }) {
  const rows = proposals.map(
    (proposal) =>
      html`<tr>
        <td>
          ${proposal.version}. ${describeProposalSource(proposal)}
          <div class="muted">${formatRecordTime(proposal.createdAtLocal)}</div>
        </td>
        <td>${formatRecordTime(proposal.dateLocal)}</td>
        <td>${proposal.cancelNoticeDays} days</td>
        <td class="number">${formatFee(proposal.fee, proposal.currency)}</td>
      </tr>`,
  );
  return html`<h2>Proposals</h2>
    <table>
      <thead>
        <tr>
          <th>Proposal</th>
          <th>Start</th>
          <th>Notice</th>
          <th class="number">Fee</th>
        </tr>
      </thead>
      ${rows}
    </table>`;
}

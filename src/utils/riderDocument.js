import { GEAR_CATEGORIES } from "../constants/gear";
import { formatStyleNames } from "../constants/musicStyles";
import { formatInstant } from "./dateFormats";
import { buildHtmlDocument, html, renderDefinitionList } from "./htmlDocument";
import { formatCount } from "./numberFormats";
import { formatRiderCoverage, formatShortage } from "./riderFormats";

/**
 * @param {import("../lib/apiTypes").RiderDocument} rider
 * @returns {{html: string, fileName: string}}
 */
export function buildRiderPdf(rider) {
  const { band, items, venueName } = rider;
  const today = formatInstant(Date.now(), "dateWithYear");
  const tables = GEAR_CATEGORIES.map((category) => renderCategory(category, items, venueName));

  return {
    fileName: `${band.name} rider.pdf`,
    html: buildHtmlDocument({
      overline: "Technical rider",
      title: band.name,
      subtitle: `${formatStyleNames(band.styles)} · ${band.town}`,
      body: html`${renderSummary(rider)}${tables}`,
      footer: `Made with Earshot on ${today}.`,
    }),
  };
}

function renderSummary({ items, venueName, riderMatch }) {
  const requiredCount = items.filter((item) => item.required).length;
  const optionalCount = items.length - requiredCount;
  return renderDefinitionList([
    ["We need", `${formatCount(requiredCount, "required item")}, ${optionalCount} optional`],
    ["Checked against", venueName],
    ["Required gear", riderMatch && `${formatRiderCoverage(riderMatch)} (${riderMatch.percent}%)`],
    ["Not on their list", riderMatch?.missingItems.join(", ")],
    ["Too few", riderMatch?.shortages.map(formatShortage).join(". ")],
  ]);
}

function renderCategory(category, items, venueName) {
  const categoryItems = items.filter((item) => item.category === category.id);
  if (categoryItems.length === 0) return null;
  return html`<table style="margin-top: 20px; table-layout: fixed">
    <thead>
      <tr>
        <th>${category.name}</th>
        <th class="number" style="width: 14%">Quantity</th>
        <th style="width: 15%">Priority</th>
        ${venueName && html`<th style="width: 22%">At the venue</th>`}
      </tr>
    </thead>
    <tbody>
      ${categoryItems.map(renderItem)}
    </tbody>
  </table>`;
}

function renderItem({ name, quantity, required, coverage }) {
  return html`<tr>
    <td><strong>${name}</strong></td>
    <td class="number">${quantity}</td>
    <td>${required ? "Required" : html`<span class="muted">Optional</span>`}</td>
    ${coverage && html`<td>${renderCoverage(coverage, required)}</td>`}
  </tr>`;
}

function renderCoverage({ state, availableCount, neededCount }, isRequired) {
  const [tone, label] = {
    covered: ["success", "Covered"],
    short: ["warning", `Has ${availableCount} of ${neededCount}`],
    missing: [isRequired ? "danger" : "neutral", "Not listed"],
  }[state];
  return html`<span class="pill ${tone}">${label}</span>`;
}

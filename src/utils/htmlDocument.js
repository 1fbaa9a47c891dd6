import { colors, tones } from "../constants/theme";

export const PAGE_MARGIN_POINTS = 40;

const ESCAPES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag that escapes every value, except the results of other `html` templates. */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(""));
}

/** `rows` holds `[label, value]` pairs. A pair with an empty value is left out. */
export function renderDefinitionList(rows) {
  const items = rows
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<dt>${label}</dt>
          <dd dir="auto">${value}</dd>`,
    );
  return html`<dl>${items}</dl>`;
}

const PILL_STYLES = Object.entries(tones).map(
  ([name, { text, fill, border }]) =>
    `.pill.${name} { color: ${text}; background: ${fill}; border-color: ${border}; }`,
);

const STYLE_ELEMENT = new Markup(`<style>
  @page { margin: ${PAGE_MARGIN_POINTS}pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 13px/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; color: ${colors.textStrong}; overflow-wrap: anywhere; }
  header { margin-bottom: 20px; padding: 26px 28px; border-radius: 18px; background: ${colors.primaryDark}; color: ${colors.textInverse}; }
  h1 { margin: 4px 0; font-size: 32px; line-height: 1.15; font-weight: 900; letter-spacing: -0.6px; }
  h2 { margin: 22px 0 8px; font-size: 16px; font-weight: 800; break-after: avoid; }
  p + p { margin-top: 6px; }
  .overline, dt, th { font-size: 10px; font-weight: 800; letter-spacing: 1.2px; text-transform: uppercase; color: ${colors.textMuted}; }
  header .overline { color: ${colors.mint}; }
  dl { display: grid; grid-template-columns: 170px 1fr; gap: 10px 16px; align-items: baseline; padding: 16px 20px; border: 1px solid ${colors.border}; border-radius: 14px; break-inside: avoid; }
  dd { font-weight: 600; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  thead { break-after: avoid; }
  th, td { padding: 7px 12px; border-bottom: 1px solid ${colors.border}; text-align: left; }
  th { background: ${colors.fill}; color: ${colors.textBody}; }
  .number { text-align: right; font-variant-numeric: tabular-nums; white-space: nowrap; }
  .muted { color: ${colors.textMuted}; }
  .pill { display: inline-block; padding: 1px 9px; border: 1px solid; border-radius: 99px; font-size: 11px; font-weight: 700; white-space: nowrap; }
  ${PILL_STYLES.join("\n")}
  footer { padding-top: 18px; font-size: 11px; color: ${colors.textMuted}; break-before: avoid; break-inside: avoid; }
</style>`);

/** Returns a printable page. `body` is the result of an `html` template. */
export function buildHtmlDocument({ overline, title, subtitle, body, footer }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${overline}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <p class="overline">${overline}</p>
          <h1 dir="auto">${title}</h1>
          <p>${subtitle}</p>
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.source;
}

import { measurePrintedPdf } from "../../tests/support/printedPdfs";
import { GEAR_CATEGORIES } from "../constants/gear";
import { buildRiderPdf } from "./riderDocument";

const BAND = { name: "Søren & the <3 Club", town: "Austin", styles: ["indie", "soul"] };
const DI_BOX = { category: "PA", name: "DI box", required: true, quantity: 2 };

describe("buildRiderPdf", () => {
  test("escapes the band name", () => {
    const { html } = buildRiderPdf({ band: BAND, items: [DI_BOX] });

    expect(html).toContain(">Søren &amp; the &lt;3 Club</h1>");
  });

  test("escapes item and venue names", () => {
    const markup = '<img src="x">';
    const items = [{ ...DI_BOX, name: markup }];

    expect(buildRiderPdf({ band: BAND, items, venueName: markup }).html).not.toContain("<img");
  });

  test.each([6, 60])("lists each of %i items once", (itemCount) => {
    const names = Array.from({ length: itemCount }, (_, index) => `Item ${index}`);
    const items = names.map((name) => ({ ...DI_BOX, name }));

    expect(buildRiderPdf({ band: BAND, items }).html.match(/Item \d+/g)).toEqual(names);
  });

  test("omits a category with no items", () => {
    expect(buildRiderPdf({ band: BAND, items: [DI_BOX] }).html).not.toContain("Backline");
  });

  test.each([
    [{ state: "covered", neededCount: 2, availableCount: null }, "Covered"],
    [{ state: "short", neededCount: 2, availableCount: 1 }, "Has 1 of 2"],
    [{ state: "missing", neededCount: 2, availableCount: 0 }, "Not listed"],
  ])("marks the venue's coverage %j", (coverage, expectedLabel) => {
    const rider = { band: BAND, items: [{ ...DI_BOX, coverage }], venueName: "Lantern Yard" };

    expect(buildRiderPdf(rider).html).toContain(`>${expectedLabel}</span>`);
  });
});

describe.each([6, 60])("a printed rider of %i items", (itemCount) => {
  let pdf;

  beforeAll(async () => {
    // Each name wraps to four lines, so that a page break could fall inside any row.
    const items = Array.from({ length: itemCount }, (_, index) => ({
      ...DI_BOX,
      name: `${"W".repeat(19)} `.repeat(4),
      coverage: { state: "covered" },
      category: GEAR_CATEGORIES[index % GEAR_CATEGORIES.length].id,
    }));
    const { html } = buildRiderPdf({ band: BAND, items, venueName: "Lantern Yard" });
    pdf = await measurePrintedPdf(html);
  });

  test("has no blank page", () => {
    expect(new Set(pdf.pageIdsByRow.flat()).size).toBe(pdf.pageCount);
  });

  test("keeps each row on one page", () => {
    expect(new Set(pdf.pageIdsByRow.map((pageIds) => pageIds.length))).toEqual(new Set([1]));
  });
});

import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import findChromium from "./node/findChromium";

const PRINT_FLAGS = ["--headless", "--no-sandbox", "--no-pdf-header-footer"];

/**
 * Prints `html` with Chromium. Returns the page count and, for each data row, the ids of the
 * pages that hold its text.
 */
export async function measurePrintedPdf(html) {
  const pdfSource = await printPdf(html);
  // Chromium tags its PDFs with an uncompressed structure tree that mirrors the HTML elements.
  const objects = new Map(
    Array.from(pdfSource.matchAll(/^(\d+) 0 obj\n([^]*?)endobj/gm), ([, id, body]) => [id, body]),
  );

  function listChildren(element) {
    const references = element.match(/\/K (\[[^\]]*\]|\d+ 0 R)/)?.[1] ?? "";
    return (references.match(/(?<!\/Pg )\b\d+(?= 0 R)/g) ?? []).map((id) => objects.get(id));
  }

  function listPageIds(element) {
    const ownPageIds = element.match(/(?<=\/Pg )\d+/g) ?? [];
    return [...ownPageIds, ...listChildren(element).flatMap(listPageIds)];
  }

  const bodies = [...objects.values()];
  // A header row has no data cell. It repeats on each page of its table.
  const rows = bodies
    .filter((body) => body.includes("\n/S /TR\n"))
    .filter((row) => listChildren(row).some((cell) => cell.includes("\n/S /TD\n")));
  return {
    pageCount: bodies.filter((body) => body.startsWith("<</Type /Page\n")).length,
    pageIdsByRow: rows.map((row) => [...new Set(listPageIds(row))]),
  };
}

async function printPdf(html) {
  const directory = await mkdtemp(join(tmpdir(), "earshot-pdf-"));
  const htmlPath = join(directory, "document.html");
  const pdfPath = join(directory, "document.pdf");
  try {
    await writeFile(htmlPath, html);
    const pathFlags = [`--user-data-dir=${directory}`, `--print-to-pdf=${pdfPath}`];
    await promisify(execFile)(findChromium(), [...PRINT_FLAGS, ...pathFlags, htmlPath]);
    return await readFile(pdfPath, "latin1");
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 5 });
  }
}

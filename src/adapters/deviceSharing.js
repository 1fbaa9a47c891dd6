import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { PAGE_MARGIN_POINTS } from "../utils/htmlDocument";
import { deviceLocale } from "../utils/locale";

const LETTER_REGIONS = ["US", "CA", "MX", "CL", "CO", "PH"];
const LETTER_POINTS = { width: 612, height: 792 };
const A4_POINTS = { width: 595, height: 842 };
// Android reads the margins from the document's `@page` rule, and iOS from this option.
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

/** Keeps the characters that are safe in both a path and a file URI. */
function sanitizePdfName(fileName) {
  const safeName = fileName.replace(/\.pdf$/, "").replace(/[^\w&'()\u00a1-\uffff-]+/g, " ");
  return `${[...safeName].slice(0, MAX_FILE_NAME_LENGTH).join("").trim() || "Earshot"}.pdf`;
}

const getSharedDirectory = () => new Directory(Paths.cache, "shared-files");

function prepareSharedFile(fileName) {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export default {
  /** Prints `html` to a PDF and opens the share sheet. */
  async sharePdf({ html, fileName }) {
    const pageSize = LETTER_REGIONS.includes(deviceLocale.regionCode) ? LETTER_POINTS : A4_POINTS;
    const { uri } = await printToFileAsync({ html, margins: MARGINS, ...pageSize });
    const namedFile = prepareSharedFile(sanitizePdfName(fileName));
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async shareJson({ json, fileName }) {
    const file = prepareSharedFile(fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  /** Files stay until this call, because an app can read one after the share sheet has closed. */
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },

  async shareLink({ message, url }) {
    // Android ignores the `url` field, so the link is part of the message.
    await Share.share({ message: `${message}\n${url}` });
  },
};

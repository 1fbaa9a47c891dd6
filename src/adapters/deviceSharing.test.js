import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import deviceSharing from "./deviceSharing";

const mockMoveFile = jest.fn();
const mockWriteFile = jest.fn();
const mockDirectory = { uri: "file:///cache/shared-files", create: jest.fn(), delete: jest.fn() };

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: jest.fn(() => mockDirectory),
  File: jest.fn((...segments) => ({
    uri: segments.map((segment) => segment.uri ?? segment).join("/"),
    move: mockMoveFile,
    write: mockWriteFile,
  })),
}));

const DOCUMENT = { html: "<p>Rider</p>", fileName: "Paper Lanterns rider.pdf" };

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/1.pdf" });
});

test("sharePdf prints on the paper size of the phone's region", async () => {
  await deviceSharing.sharePdf(DOCUMENT);

  const expectedOptions = { html: DOCUMENT.html, width: 612, height: 792 };
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
});

test("sharePdf replaces an earlier PDF with the same name", async () => {
  await deviceSharing.sharePdf(DOCUMENT);

  expect(mockMoveFile).toHaveBeenCalledWith(expect.anything(), { overwrite: true });
});

test.each([
  ["Søren & the <3 Club rider.pdf", "Søren & the 3 Club rider.pdf"],
  ["../AC/DC 100% #1?.pdf", "AC DC 100 1.pdf"],
  ["???.pdf", "Earshot.pdf"],
  [`${"🎸".repeat(80)}.pdf`, `${"🎸".repeat(60)}.pdf`],
])("sharePdf shares %s under a safe file name", async (fileName, expectedName) => {
  await deviceSharing.sharePdf({ ...DOCUMENT, fileName });

  expect(shareAsync).toHaveBeenCalledWith(`${mockDirectory.uri}/${expectedName}`, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});

test("sharePdf rejects when printing fails", async () => {
  printToFileAsync.mockRejectedValue(new Error("Printing failed"));

  await expect(deviceSharing.sharePdf(DOCUMENT)).rejects.toThrow("Printing failed");
});

test("shareJson shares a file that holds the JSON", async () => {
  await deviceSharing.shareJson({ json: "{}", fileName: "data.json" });

  expect(mockWriteFile).toHaveBeenCalledWith("{}");
  expect(shareAsync).toHaveBeenCalledWith(`${mockDirectory.uri}/data.json`, {
    mimeType: "application/json",
    UTI: "public.json",
  });
});

test.each([
  [true, 1],
  [false, 0],
])("deleteSharedFiles with exists=%s deletes the directory %d times", (exists, expectedCount) => {
  mockDirectory.exists = exists;

  deviceSharing.deleteSharedFiles();

  expect(mockDirectory.delete).toHaveBeenCalledTimes(expectedCount);
});

test("shareLink includes the URL in the message", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });

  await deviceSharing.shareLink({ message: "Hear them", url: "earshot://bands/1" });

  expect(Share.share).toHaveBeenCalledWith({ message: "Hear them\nearshot://bands/1" });
});

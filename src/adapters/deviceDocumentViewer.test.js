import { viewDocument } from "@react-native-documents/viewer";
import { Directory, File } from "expo-file-system";
import deviceDocumentViewer from "./deviceDocumentViewer";

jest.mock("expo-file-system", () => ({
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: {},
}));

const DOCUMENT = {
  uri: "https://api.example.com/claims/1/proof",
  headers: { Authorization: "Bearer token" },
  mimeType: "application/pdf",
  title: "Proof",
};
const directory = { exists: true, create: jest.fn(), delete: jest.fn() };

beforeEach(() => {
  Directory.mockReturnValue(directory);
  File.mockImplementation((parent, name) => ({ name }));
  File.downloadFileAsync.mockResolvedValue({ uri: "file:///cache/1.pdf" });
});

test("the download sends the headers to a file with the type's extension", async () => {
  await deviceDocumentViewer.openDocument(DOCUMENT);

  expect(File.downloadFileAsync).toHaveBeenLastCalledWith(
    DOCUMENT.uri,
    { name: expect.stringMatching(/\.pdf$/) },
    { headers: DOCUMENT.headers },
  );
});

test("the viewer receives the downloaded file", async () => {
  await deviceDocumentViewer.openDocument(DOCUMENT);

  expect(viewDocument).toHaveBeenLastCalledWith({
    uri: "file:///cache/1.pdf",
    mimeType: "application/pdf",
    headerTitle: "Proof",
  });
});

test("a failed download rejects with a retry message", async () => {
  File.downloadFileAsync.mockRejectedValue(new Error("response has status: 503"));

  await expect(deviceDocumentViewer.openDocument(DOCUMENT)).rejects.toThrow("try again");
});

test("a phone with no viewer rejects with that cause", async () => {
  viewDocument.mockRejectedValueOnce({ code: "UNABLE_TO_OPEN_FILE_TYPE" });

  await expect(deviceDocumentViewer.openDocument(DOCUMENT)).rejects.toThrow("no app");
});

test("deleteDownloads deletes the download directory", () => {
  deviceDocumentViewer.deleteDownloads();

  expect(directory.delete).toHaveBeenCalled();
});

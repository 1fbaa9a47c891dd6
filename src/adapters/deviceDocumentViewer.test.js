import { File } from "expo-file-system";
import { createNativeError } from "../../tests/support/native/expoModules";
import { fileSystemModule } from "../../tests/support/native/fileSystem";
import { documentViewerModule } from "../../tests/support/native/turboModules";
import deviceDocumentViewer from "./deviceDocumentViewer";

const DOCUMENT = {
  uri: "https://api.example.com/claims/1/proof",
  headers: { Authorization: "Bearer token" },
  mimeType: "application/pdf",
  title: "Proof",
};

/** Opens `document`, and returns what the native viewer received. */
async function viewDocument(document) {
  await deviceDocumentViewer.openDocument(document);
  const [uri, permission, mimeType, title] = documentViewerModule.viewDocument.mock.lastCall;
  return { file: new File(uri), permission, mimeType, title };
}

test("the download sends the headers", async () => {
  await deviceDocumentViewer.openDocument(DOCUMENT);

  const [uri, , options] = fileSystemModule.downloadFileAsync.mock.lastCall;
  expect({ uri, ...options }).toEqual({ uri: DOCUMENT.uri, headers: DOCUMENT.headers });
});

test("the viewer may read the downloaded file", async () => {
  const { file, ...options } = await viewDocument(DOCUMENT);

  expect(file.exists).toBe(true);
  expect(options).toEqual({ permission: "read", mimeType: "application/pdf", title: "Proof" });
});

test.each([
  ["application/pdf", ".pdf"],
  ["image/jpeg", ".jpg"],
])("a download of type %s has the extension %s", async (mimeType, expectedExtension) => {
  const { file } = await viewDocument({ ...DOCUMENT, mimeType });

  expect(file.extension).toBe(expectedExtension);
});

test("a failed download rejects with a retry message", async () => {
  fileSystemModule.downloadFileAsync.mockRejectedValueOnce(
    createNativeError(
      "ERR_UNABLE_TO_DOWNLOAD",
      "Unable to download a file: response has status 503",
    ),
  );

  await expect(deviceDocumentViewer.openDocument(DOCUMENT)).rejects.toThrow("try again");
});

test("a phone with no viewer rejects with that cause", async () => {
  documentViewerModule.viewDocument.mockRejectedValueOnce(
    createNativeError("UNABLE_TO_OPEN_FILE_TYPE", "No Activity found to handle Intent"),
  );

  await expect(deviceDocumentViewer.openDocument(DOCUMENT)).rejects.toThrow("no app");
});

test("deleteDownloads deletes a downloaded file", async () => {
  const { file } = await viewDocument(DOCUMENT);

  deviceDocumentViewer.deleteDownloads();

  expect(file.exists).toBe(false);
});

test("deleteDownloads succeeds before the first download", () => {
  expect(deviceDocumentViewer.deleteDownloads).not.toThrow();
});

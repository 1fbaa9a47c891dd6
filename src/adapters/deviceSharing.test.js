import { File } from "expo-file-system";
import { createNativeError } from "../../tests/support/native/expoModules";
import { fileSharingModule, printModule, shareTextMock } from "../../tests/support/native/sharing";
import deviceSharing from "./deviceSharing";

const DOCUMENT = { html: "<p>Rider</p>", fileName: "Paper Lanterns rider.pdf" };

function getSharedFile() {
  return new File(fileSharingModule.shareAsync.mock.lastCall[0]);
}

test("sharePdf prints on the paper size of the phone's region", async () => {
  await deviceSharing.sharePdf(DOCUMENT);

  const expectedOptions = { html: DOCUMENT.html, width: 612, height: 792 };
  expect(printModule.printToFileAsync.mock.lastCall).toMatchObject([expectedOptions]);
});

test("sharePdf names the file's type for both platforms", async () => {
  await deviceSharing.sharePdf(DOCUMENT);

  expect(fileSharingModule.shareAsync).toHaveBeenLastCalledWith(expect.any(String), {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});

test("sharePdf replaces an earlier PDF with the same name", async () => {
  await deviceSharing.sharePdf(DOCUMENT);

  await deviceSharing.sharePdf({ ...DOCUMENT, html: "<p>New rider</p>" });

  expect(await getSharedFile().text()).toBe("<p>New rider</p>");
});

test.each([
  ["Søren & the <3 Club rider.pdf", "Søren & the 3 Club rider.pdf"],
  ["../AC/DC 100% #1?.pdf", "AC DC 100 1.pdf"],
  ["???.pdf", "Earshot.pdf"],
  [`${"🎸".repeat(80)}.pdf`, `${"🎸".repeat(60)}.pdf`],
])("sharePdf shares %s under a safe file name", async (fileName, expectedName) => {
  await deviceSharing.sharePdf({ ...DOCUMENT, fileName });

  expect(getSharedFile().name).toBe(expectedName);
});

test.each([
  ["printing", printModule.printToFileAsync, "ERR_PDF_NOT_RENDERED"],
  ["the share sheet", fileSharingModule.shareAsync, "ERR_SHARING_FAILED"],
])("sharePdf rejects when %s fails", async (step, nativeMethod, code) => {
  nativeMethod.mockRejectedValueOnce(createNativeError(code, `${step} failed`));

  await expect(deviceSharing.sharePdf(DOCUMENT)).rejects.toMatchObject({ code });
});

test("shareJson shares a file that holds the JSON", async () => {
  await deviceSharing.shareJson({ json: "{}", fileName: "data.json" });

  expect(await getSharedFile().text()).toBe("{}");
});

test("deleteSharedFiles deletes a shared file", async () => {
  await deviceSharing.sharePdf(DOCUMENT);

  deviceSharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

test("deleteSharedFiles succeeds before the first file is shared", () => {
  expect(deviceSharing.deleteSharedFiles).not.toThrow();
});

test("shareLink includes the URL in the message", async () => {
  await deviceSharing.shareLink({ message: "Hear them", url: "earshot://bands/1" });

  expect(shareTextMock).toHaveBeenCalledWith("Hear them\nearshot://bands/1");
});

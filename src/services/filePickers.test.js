import { createNativeError } from "../../tests/support/native/expoModules";
import {
  documentPickerModule,
  imagePickerModule,
  setDecodedImage,
  setPickedFile,
} from "../../tests/support/native/filePickers";
import { SAMPLE_AUDIO, SAMPLE_HEIC_PHOTO, SAMPLE_PDF } from "../../tests/support/sampleFiles";
import { pickAudio, pickDocument, pickPhoto, takePhoto } from "./filePickers";

const MEGABYTE = 1024 * 1024;

test.each([pickPhoto, takePhoto, pickDocument, pickAudio])(
  "%p resolves with null when the user cancels",
  async (pickFile) => {
    await expect(pickFile()).resolves.toBeNull();
  },
);

test.each([pickPhoto, takePhoto, pickDocument])(
  "%p converts a HEIC photo named licence.jpg to JPEG",
  async (pickFile) => {
    setPickedFile(SAMPLE_HEIC_PHOTO);

    expect((await pickFile()).uri).toMatch(/saved\.jpeg$/);
  },
);

test.each([
  [{ width: 8064, height: 6048 }, [[{ width: 2400 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2400 }]]],
  [{ width: 800, height: 600 }, []],
])("a photo of %j is limited by its long side", async (size, expectedCalls) => {
  const context = setDecodedImage(size);
  setPickedFile(SAMPLE_HEIC_PHOTO);

  await pickPhoto();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test("a photo that the phone cannot decode is returned unchanged", async () => {
  const error = createNativeError("ERR_IMAGE_LOADING_FAILED", "Could not load the image");
  setDecodedImage({}).renderAsync.mockRejectedValue(error);
  setPickedFile(SAMPLE_HEIC_PHOTO);

  expect((await pickPhoto()).uri).toMatch(/licence\.jpg$/);
});

test("a PDF document is returned unchanged", async () => {
  setPickedFile(SAMPLE_PDF);

  expect(await pickDocument()).toMatchObject({ name: "licence.pdf", mimeType: "application/pdf" });
});

test.each([
  [pickAudio, SAMPLE_AUDIO, 60],
  [pickDocument, SAMPLE_PDF, 15],
])("%p refuses an oversized file before the upload", async (pickFile, file, maxMegabytes) => {
  setPickedFile({ ...file, size: maxMegabytes * MEGABYTE + 1 });

  await expect(pickFile()).rejects.toThrow(`The limit is ${maxMegabytes} MB.`);
});

test("a document of unknown type and size is returned for the server to judge", async () => {
  setPickedFile({ ...SAMPLE_PDF, mimeType: null, size: null });

  expect(await pickDocument()).toMatchObject({ mimeType: "application/octet-stream" });
});

test("takePhoto offers an alternative on a phone without a camera app", async () => {
  imagePickerModule.launchCameraAsync.mockRejectedValue(
    createNativeError("ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "Failed to resolve activity"),
  );

  await expect(takePhoto()).rejects.toThrow("We couldn't open the camera. Choose a photo instead.");
});

test.each([
  [pickAudio, documentPickerModule.getDocumentAsync, "ERR_FAILED_TO_READ_DOCUMENT"],
  [pickPhoto, imagePickerModule.launchImageLibraryAsync, "ERR_FAILED_TO_READ_FILE"],
])(
  "%p turns a native failure into a message for the user",
  async (pickFile, nativeMethod, code) => {
    nativeMethod.mockRejectedValue(createNativeError(code, "Failed to read"));

    await expect(pickFile()).rejects.toThrow("We couldn't open that file.");
  },
);

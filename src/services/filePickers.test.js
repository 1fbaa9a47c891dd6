import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { createImageContext, setPickedFile } from "../../tests/support/mocks/fileMocks";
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
  const context = createImageContext(size);
  ImageManipulator.manipulate.mockReturnValue(context);
  setPickedFile(SAMPLE_HEIC_PHOTO);

  await pickPhoto();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test("a photo that the phone cannot decode is returned unchanged", async () => {
  const renderAsync = jest.fn().mockRejectedValue(new Error("Decoding failed"));
  ImageManipulator.manipulate.mockReturnValue({ renderAsync });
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

test.each([true, false])(
  "takePhoto explains a denied permission with canAskAgain=%p",
  async (canAskAgain) => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    await expect(takePhoto()).rejects.toThrow("Allow camera access");
  },
);

test("a native failure becomes a message for the user", async () => {
  getDocumentAsync.mockRejectedValue(new Error("ERR_FAILED_TO_READ_DOCUMENT"));

  await expect(pickAudio()).rejects.toThrow("We couldn't open that file.");
});

import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { MAX_AUDIO_MEGABYTES, MAX_DOCUMENT_MEGABYTES } from "../constants/apiLimits";

/**
 * Each picker resolves with a PickedFile, or with null if the user cancels. It rejects with an
 * error whose `message` is for the user.
 *
 * @typedef {{uri: string, name: string, mimeType: string}} PickedFile
 */

const BYTES_PER_MEGABYTE = 1024 * 1024;
// Large enough for a photographed document to stay legible.
const MAX_PHOTO_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.88;

/** The system photo picker needs no permission. */
export async function pickPhoto() {
  const file = await openPicker(() => launchImageLibraryAsync({ mediaTypes: ["images"] }));
  return file && preparePhoto(file);
}

/** Needs the permission that the `camera` adapter requests. */
export async function takePhoto() {
  const file = await openPicker(
    () => launchCameraAsync({ mediaTypes: ["images"] }),
    "We couldn't open the camera. Choose a photo instead.",
  );
  return file && preparePhoto(file);
}

export async function pickDocument() {
  const file = await openPicker(() => getDocumentAsync({ type: ["application/pdf", "image/*"] }));
  if (file?.mimeType.startsWith("image/")) return preparePhoto(file);
  return file && checkFileSize(file, MAX_DOCUMENT_MEGABYTES);
}

export async function pickAudio() {
  const file = await openPicker(() => getDocumentAsync({ type: "audio/*" }));
  return file && checkFileSize(file, MAX_AUDIO_MEGABYTES);
}

export function removeFileExtension(fileName) {
  return fileName.replace(/\.\w{2,4}$/, "");
}

async function openPicker(
  launchPicker,
  failureMessage = "We couldn't open that file. Try another one.",
) {
  const { canceled, assets } = await launchPicker().catch((cause) => {
    throw new Error(failureMessage, { cause });
  });
  if (canceled) return null;

  // The document picker and the image picker name these fields differently.
  const [{ uri, name, fileName, mimeType, size, fileSize }] = assets;
  return {
    uri,
    name: name ?? fileName ?? "photo",
    mimeType: mimeType || "application/octet-stream",
    sizeBytes: size ?? fileSize ?? 0,
  };
}

/** A file that the phone cannot decode is sent unchanged, so that the server names its format. */
function preparePhoto(file) {
  return convertToJpeg(file).catch(() => checkFileSize(file, MAX_DOCUMENT_MEGABYTES));
}

/** Decodes by content, so it also converts a HEIC photo whose name ends in `.jpg`. */
async function convertToJpeg(file) {
  const context = ImageManipulator.manipulate(file.uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE_PIXELS) {
    const longSide = image.width > image.height ? "width" : "height";
    image.release();
    image = await context.resize({ [longSide]: MAX_PHOTO_SIDE_PIXELS }).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri, name: `${removeFileExtension(file.name)}.jpg`, mimeType: "image/jpeg" };
}

function checkFileSize({ sizeBytes, ...file }, maxMegabytes) {
  if (sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new Error(`That file is too large. The limit is ${maxMegabytes} MB.`);
  }
  return file;
}

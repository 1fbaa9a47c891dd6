import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import installUriFormParts from "../../../dev/fakes/installUriFormParts";
import { SAMPLE_PHOTO } from "../sampleFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const contentsByUri = new Map();
installUriFormParts((uri) => new Blob([contentsByUri.get(uri)]));

function storeFile(name, content) {
  const uri = `file:///cache/${contentsByUri.size}/${name}`;
  contentsByUri.set(uri, content);
  return uri;
}

function setPickerResult(documentResult, imageResult = documentResult) {
  getDocumentAsync.mockResolvedValue(documentResult);
  launchImageLibraryAsync.mockResolvedValue(imageResult);
  launchCameraAsync.mockResolvedValue(imageResult);
}

/** Sets the file that every picker returns. Until then, the user cancels each picker. */
export function setPickedFile({ name, mimeType, content, size = content.length }) {
  const uri = storeFile(name, content);
  setPickerResult(
    { canceled: false, assets: [{ uri, mimeType, name, size }] },
    { canceled: false, assets: [{ uri, mimeType, fileName: name, fileSize: size }] },
  );
}

/** Returns an ImageManipulator context whose saved file is always a valid photo. */
export function createImageContext({ width, height }) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: storeFile(`saved.${format}`, SAMPLE_PHOTO.content) }),
  };
  return { resize: jest.fn().mockReturnThis(), release: jest.fn(), renderAsync: async () => image };
}

beforeEach(() => {
  setPickerResult({ canceled: true, assets: null });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImageManipulator.manipulate.mockReturnValue(createImageContext({ width: 800, height: 600 }));
});

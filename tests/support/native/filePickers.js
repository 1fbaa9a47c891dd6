import installUriFormParts from "../../../dev/fakes/installUriFormParts";
import { SAMPLE_PHOTO } from "../sampleFiles";
import { installExpoModule, PERMISSION_RESPONSES } from "./expoModules";

export const documentPickerModule = installExpoModule("ExpoDocumentPicker", {
  getDocumentAsync: jest.fn(),
});

export const imagePickerModule = installExpoModule("ExponentImagePicker", {
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
});

const imageManipulatorModule = installExpoModule("ExpoImageManipulator", { manipulate: jest.fn() });

const contentsByUri = new Map();
installUriFormParts((uri) => new Blob([contentsByUri.get(uri)]));

function storeFile(name, content) {
  const uri = `file:///cache/${contentsByUri.size}/${name}`;
  contentsByUri.set(uri, content);
  return uri;
}

function setPickerResult(documentResult, imageResult = documentResult) {
  documentPickerModule.getDocumentAsync.mockResolvedValue(documentResult);
  imagePickerModule.launchImageLibraryAsync.mockResolvedValue(imageResult);
  imagePickerModule.launchCameraAsync.mockResolvedValue(imageResult);
}

/** Sets the file that every picker returns. Until then, the user cancels each picker. */
export function setPickedFile({ name, mimeType, content, size = content.length }) {
  const uri = storeFile(name, content);
  setPickerResult(
    { canceled: false, assets: [{ uri, mimeType, name, size }] },
    { canceled: false, assets: [{ uri, mimeType, fileName: name, fileSize: size }] },
  );
}

/** Sets the size of every decoded image, and returns its context. It saves as a valid photo. */
export function setDecodedImage({ width, height }) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: storeFile(`saved.${format}`, SAMPLE_PHOTO.content) }),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  imageManipulatorModule.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  setPickerResult({ canceled: true, assets: null });
  imagePickerModule.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);
  setDecodedImage({ width: 800, height: 600 });
});

// The native modules of the adapters' libraries that do not use Expo's runtime.
import { NativeModules } from "react-native";

/** Android's date dialog and time dialog, which have one interface. */
export const pickerDialogModule = { open: jest.fn() };

export const documentViewerModule = { viewDocument: jest.fn(async () => null) };

export const mapModule = { getCoordinateForPoint: jest.fn() };

Object.assign(NativeModules, {
  RNCDatePicker: pickerDialogModule,
  RNCTimePicker: pickerDialogModule,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNDocumentViewer: documentViewerModule,
  RNMapsAirModule: mapModule,
});

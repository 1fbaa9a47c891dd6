import { File, Paths } from "expo-file-system";
import { NativeModules } from "react-native";
import { installExpoModule } from "./expoModules";
import "./fileSystem";

export const printModule = installExpoModule("ExpoPrint", {
  // The file holds the HTML, so that a test can tell two documents apart.
  printToFileAsync: jest.fn(async ({ html }) => {
    const file = new File(Paths.cache, "printed.pdf");
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  }),
});

/** Both platforms resolve in the same way whether the user shares or cancels. */
export const fileSharingModule = installExpoModule("ExpoSharing", {
  shareAsync: jest.fn(async () => null),
});

/** Receives the text of each share sheet, which the user then cancels. */
export const shareTextMock = jest.fn();

Object.assign(NativeModules, {
  ActionSheetManager: {
    showShareActionSheetWithOptions({ message }, onFailure, onClose) {
      shareTextMock(message);
      onClose(false, null);
    },
  },
  ShareModule: {
    async share({ message }) {
      shareTextMock(message);
      return { action: "sharedAction" };
    },
  },
});

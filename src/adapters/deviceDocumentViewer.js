import { errorCodes, viewDocument } from "@react-native-documents/viewer";
import { Directory, File, Paths } from "expo-file-system";

// Quick Look on iOS selects its renderer by file extension.
const FILE_EXTENSIONS = {
  "application/pdf": "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
};

const getDownloadDirectory = () => new Directory(Paths.cache, "private-documents");

async function downloadDocument({ uri, headers, mimeType }) {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const destination = new File(directory, `${Date.now()}.${FILE_EXTENSIONS[mimeType]}`);
  return File.downloadFileAsync(uri, destination, { headers });
}

export default {
  /**
   * Downloads a file and shows it in the system's viewer. It rejects with an error whose `message`
   * is for the user.
   *
   * @param {{uri: string, headers: object, mimeType: string, title: string}} document
   */
  async openDocument({ title, ...document }) {
    try {
      const file = await downloadDocument(document);
      await viewDocument({ uri: file.uri, mimeType: document.mimeType, headerTitle: title });
    } catch (cause) {
      const message =
        cause.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
          ? "This phone has no app that can open that file."
          : "We couldn't open that file. Check your connection and try again.";
      throw new Error(message, { cause });
    }
  },

  deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};

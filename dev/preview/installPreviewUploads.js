import installUriFormParts from "../fakes/installUriFormParts";

/** Lets the app upload the `blob:` URIs that the pickers return in a browser. */
export default function installPreviewUploads() {
  const blobsByUri = new Map();
  const createObjectUrl = URL.createObjectURL;

  URL.createObjectURL = (blob) => {
    const uri = createObjectUrl(blob);
    blobsByUri.set(uri, blob);
    return uri;
  };
  installUriFormParts((uri) => blobsByUri.get(uri));
}

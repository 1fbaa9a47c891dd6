import { createURL } from "expo-linking";
import { useAdapters } from "../adapters/AdapterContext";
import { showToast } from "../stores/toastStore";

/** Returns a function that shares `message` with the deep link to `path`, such as `gigs/ID`. */
export default function useShareLink() {
  const { sharing, crashReporter } = useAdapters();

  return async function shareLink({ message, path }) {
    try {
      await sharing.shareLink({ message, url: createURL(path) });
    } catch (error) {
      crashReporter.reportError(error);
      showToast("We couldn't open sharing. Please try again.", { tone: "danger" });
    }
  };
}

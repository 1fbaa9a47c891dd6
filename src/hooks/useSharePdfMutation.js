import { useMutation } from "@tanstack/react-query";
import { useAdapters } from "../adapters/AdapterContext";

/** @param {() => Promise<{html: string, fileName: string}>} buildDocument */
export default function useSharePdfMutation(buildDocument) {
  const { sharing, crashReporter } = useAdapters();

  async function shareDocument() {
    const document = await buildDocument();
    try {
      await sharing.sharePdf(document);
    } catch (cause) {
      crashReporter.reportError(cause);
      throw new Error("We couldn't make the PDF. Please try again.", { cause });
    }
  }

  return useMutation({ mutationFn: shareDocument, meta: { invalidates: [] } });
}

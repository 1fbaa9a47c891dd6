import { showToast } from "../../src/stores/toastStore";

export default {
  /** Opens the document in a new tab, where the browser can print it to a PDF. */
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
  },

  async shareJson({ json, fileName }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    link.download = fileName;
    link.click();
  },

  /** The preview stores no copy of a shared file. */
  deleteSharedFiles() {},

  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showToast("Link copied");
  },
};

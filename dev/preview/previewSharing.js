import { showToast } from "../../src/stores/toastStore";

export default {
  /** Opens the document in a new tab, where the browser can print it to a PDF. */
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
  },

  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showToast("Link copied");
  },
};

const objectUrls = [];

export default {
  /** Opens the file in a new tab, where the browser displays a photo or a PDF. */
  async openDocument({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error((await response.json()).message);
    const objectUrl = URL.createObjectURL(await response.blob());
    objectUrls.push(objectUrl);
    window.open(objectUrl);
  },

  deleteDownloads() {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  },
};

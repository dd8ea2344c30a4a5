import { captureRef } from "react-native-view-shot";

import { showToast } from "../../app/stores/toastStore";

const recordItem = (item) => {
  globalThis.sharedItems = [...(globalThis.sharedItems ?? []), item];
};

const downloadFile = (href, fileName) =>
  Object.assign(document.createElement("a"), { href, download: fileName }).click();

/** Shows text and downloads files in place of a share sheet. `globalThis.sharedItems` lists what was shared. */
export const browserSharingService = {
  shareText: async ({ text }) => {
    recordItem({ text });
    showToast({ message: text });
  },

  shareFile: async (file) => {
    recordItem(file);
    downloadFile(URL.createObjectURL(new Blob([file.content], { type: file.mimeType })), file.fileName);
  },

  shareView: async ({ view, title }) => {
    recordItem({ title, text: view.innerText });
    downloadFile(await captureRef(view, { format: "png", result: "data-uri" }), `${title}.png`);
  },
};

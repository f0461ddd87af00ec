import type { SharingService } from "@/services/types";
import { createElement } from "../browser/createElement";
import { dialogs } from "./dialogs";

/** In place of the share sheet, a file is downloaded and a text is shown in a dialog. */
export const sharing: SharingService = {
  async shareFile({ uri, fileName }) {
    createElement("a", { href: uri, download: fileName }).click();
  },

  async shareText(text) {
    const shouldCopy = await dialogs.showDialog({
      title: "Share",
      message: text,
      buttons: [
        { label: "Close", value: false, style: "cancel" },
        { label: "Copy", value: true },
      ],
    });
    if (shouldCopy) await navigator.clipboard.writeText(text);
  },
};

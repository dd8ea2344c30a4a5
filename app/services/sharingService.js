import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Each function opens the system share sheet. `title` is the heading of Android's sheet. */
export const sharingService = {
  shareText: ({ text }) => Share.share({ message: text }),

  shareFile: async ({ fileName, mimeType, content, title }) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: title });
  },

  /** Shares a PNG image of a mounted view. */
  shareView: async ({ view, title }) => {
    const uri = await captureRef(view, { format: "png" });
    await shareAsync(uri, { mimeType: "image/png", UTI: "public.png", dialogTitle: title });
  },
};

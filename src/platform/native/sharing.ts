import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { SharingService } from "../platform-services";
import { createTemporaryFile } from "./temporary-files";

export const nativeSharing: SharingService = {
  async shareLink({ url, title }) {
    // Android ignores `url`.
    await Share.share(Platform.OS === "ios" ? { url, title } : { message: url, title });
  },

  async shareFile({ fileName, mimeType, content }) {
    const file = createTemporaryFile(fileName);
    file.create();
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareDownload({ fileName, mimeType, url, headers }) {
    const file = await File.downloadFileAsync(url, createTemporaryFile(fileName), { headers });
    await shareAsync(file.uri, { mimeType });
  },
};

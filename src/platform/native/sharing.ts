import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { SharingService } from "../platform-services";

// Characters that a file system refuses, or that java.net.URI refuses in a file's URI on Android.
const UNSAFE_FILE_NAME_PATTERN = /[\\/:*?"<>|%#[\]{}^`]/g;

const getOutgoingDirectory = () => new Directory(Paths.cache, "outgoing");

export function deleteOutgoingFiles(): void {
  const directory = getOutgoingDirectory();
  if (directory.exists) directory.delete();
}

/**
 * The receiving app can read a shared file after the share sheet closes, so each file is deleted
 * when the next one is shared.
 */
export function createOutgoingFile(fileName: string): File {
  deleteOutgoingFiles();
  const directory = getOutgoingDirectory();
  directory.create();
  return new File(directory, fileName.replace(UNSAFE_FILE_NAME_PATTERN, "_"));
}

export const nativeSharing: SharingService = {
  async shareLink({ url, title }) {
    // Android ignores `url`.
    await Share.share(Platform.OS === "ios" ? { url, title } : { message: url, title });
  },

  async shareFile({ fileName, mimeType, content }) {
    const file = createOutgoingFile(fileName);
    file.create();
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareDownload({ fileName, mimeType, url, headers }) {
    const file = await File.downloadFileAsync(url, createOutgoingFile(fileName), { headers });
    await shareAsync(file.uri, { mimeType });
  },
};

import { Directory, File, Paths } from "expo-file-system";

// Characters that a file system refuses, or that java.net.URI refuses in a file's URI on Android.
const UNSAFE_FILE_NAME_PATTERN = /[\\/:*?"<>|%#[\]{}^`]/g;

const getTemporaryDirectory = () => new Directory(Paths.cache, "temporary");

export function deleteTemporaryFiles(): void {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}

/**
 * The path for a shared or picked document. Another app can read a shared file after the share
 * sheet closes, so each file is deleted when the next one is created.
 */
export function createTemporaryFile(fileName: string): File {
  deleteTemporaryFiles();
  const directory = getTemporaryDirectory();
  directory.create();
  return new File(directory, fileName.replace(UNSAFE_FILE_NAME_PATTERN, "_"));
}

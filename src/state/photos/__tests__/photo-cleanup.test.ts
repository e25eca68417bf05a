import { randomUUID } from "expo-crypto";
import { createMMKV } from "react-native-mmkv";

import { saveDraft } from "@/state/drafts";
import { saveQueueItem } from "@/state/offline-queue/queue-storage";

import {
  deleteUnusedPhotoFiles,
  getRegisteredFileNames,
  registerPhotoFile,
} from "../photo-cleanup";

it("deletes only the files that no draft and no queue item mentions", () => {
  const storage = createMMKV({ id: randomUUID() });
  const deleteFile = jest.fn();
  for (const name of ["draft", "queued", "abandoned"])
    registerPhotoFile(storage, `user/${name}.jpg`);
  saveDraft(storage, "post", { photos: [{ fileName: "user/draft.jpg" }] });
  saveQueueItem(storage, { id: "item", operation: { photo: { fileName: "user/queued.jpg" } } });

  deleteUnusedPhotoFiles(storage, { deleteFile }, getRegisteredFileNames(storage));

  expect(deleteFile.mock.calls).toEqual([["user/abandoned.jpg"]]);
  expect(getRegisteredFileNames(storage)).toEqual(["user/draft.jpg", "user/queued.jpg"]);
});

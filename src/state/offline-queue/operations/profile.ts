import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import type { LocalPhoto } from "@/state/photos/local-photo";
import { storeOwnProfile } from "@/state/profile-cache";

import type { OperationHandlers } from "../operation-handler";

/** Only the changed fields. An `avatar` of null removes the photo. */
export type ProfileEdit = Omit<Schemas["ProfileChanges"], "avatarKey"> & {
  avatar?: LocalPhoto | null;
};

export type ProfilePayloads = { updateProfile: ProfileEdit };

export const profileHandlers: OperationHandlers<ProfilePayloads> = {
  updateProfile: {
    getDependencies: () => ({ orderingKey: "profile" }),
    getPhotos: ({ avatar }) => (avatar ? [avatar] : []),
    async send({ avatar, ...changes }, { api, queryClient, getPhotoKey }) {
      const body = { ...changes, avatarKey: avatar && getPhotoKey(avatar) };
      storeOwnProfile(queryClient, await unwrapResponse(api.PATCH("/me", { body })));
    },
    summarize: ({ bio }, { t, itemId }) => ({
      title: t("keepers.outbox.profile"),
      text: bio,
      draftHref: { pathname: "/edit-profile", params: { draftId: itemId } },
    }),
  },
};

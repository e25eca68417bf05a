import { LIMITS } from "@/api/limits";
import type { PhotoSource } from "@/api/photo-source";
import type { Schemas } from "@/api/types";
import type { ProfileEdit } from "@/state/offline-queue/operations/profile";
import type { LocalPhoto } from "@/state/photos/local-photo";
import type { CurrentUser } from "@/state/session/user-session";

const HANDLE_PATTERN = new RegExp(`^\\w{${LIMITS.handleMinLength},${LIMITS.handleMaxLength}}$`);

const PLAIN_FIELDS = [
  "displayName",
  "handle",
  "bio",
  "country",
  "geoCell",
  "discoverable",
] as const;

type PlainField = (typeof PLAIN_FIELDS)[number];

export type ProfileFormValues = Pick<CurrentUser, PlainField> & {
  avatar: Schemas["Photo"] | LocalPhoto | null;
  hasAcceptedTerms: boolean;
};

export function createProfileFormValues(user: CurrentUser): ProfileFormValues {
  const { displayName, handle, bio, country, geoCell, discoverable, avatar } = user;
  const hasAcceptedTerms = user.hasCompletedSetup;
  return { displayName, handle, bio, country, geoCell, discoverable, avatar, hasAcceptedTerms };
}

export function toAvatarSource(
  avatar: ProfileFormValues["avatar"],
  getFileUri: (fileName: string) => string,
): PhotoSource | null {
  return avatar && "fileName" in avatar ? { uri: getFileUri(avatar.fileName) } : avatar;
}

/** Accepts a pasted "@name" and the trailing space that a keyboard's suggestion adds. */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, "");
}

export function isValidHandle(handle: string): boolean {
  return HANDLE_PATTERN.test(handle);
}

function getAvatarId({ avatar }: ProfileFormValues): string | undefined {
  return avatar && "fileName" in avatar ? avatar.id : avatar?.key;
}

/** The fields of `values` that differ from `original`. */
export function getProfileEdit(
  original: ProfileFormValues,
  values: ProfileFormValues,
): ProfileEdit {
  const normalizedValues = {
    ...values,
    displayName: values.displayName.trim(),
    handle: normalizeHandle(values.handle),
    bio: values.bio.trim(),
  };
  const edit: ProfileEdit = {};
  for (const name of PLAIN_FIELDS) {
    const value = normalizedValues[name];
    if (value !== original[name]) Object.assign(edit, { [name]: value });
  }
  const { avatar } = values;
  if (getAvatarId(values) !== getAvatarId(original)) {
    edit.avatar = avatar && "fileName" in avatar ? avatar : null;
  }
  return edit;
}

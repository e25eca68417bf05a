import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import type { LocalPhoto } from "@/state/photos/local-photo";
import type { CurrentUser } from "@/state/session/user-session";

const HANDLE_PATTERN = new RegExp(`^\\w{${LIMITS.handleMinLength},${LIMITS.handleMaxLength}}$`);

export type AvatarValue = { remote: Schemas["Photo"] } | { local: LocalPhoto } | null;

export type ProfileFormValues = Pick<
  CurrentUser,
  "displayName" | "handle" | "bio" | "country" | "geoCell" | "discoverable"
> & { avatar: AvatarValue; hasAcceptedTerms: boolean };

export function createProfileFormValues(user: CurrentUser): ProfileFormValues {
  const { displayName, handle, bio, country, geoCell, discoverable } = user;
  return {
    displayName,
    handle,
    bio,
    country,
    geoCell,
    discoverable,
    avatar: user.avatar && { remote: user.avatar },
    hasAcceptedTerms: user.hasCompletedSetup,
  };
}

/** Accepts a pasted "@name" and the trailing space that a keyboard's suggestion adds. */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, "");
}

export function isValidHandle(handle: string): boolean {
  return HANDLE_PATTERN.test(handle);
}

/** The fields that differ from `original`; the others are undefined, which JSON omits. */
export function getProfileChanges(
  original: CurrentUser,
  values: ProfileFormValues,
  avatarKey: string | null,
): Schemas["ProfileChanges"] {
  const getChange = <Value>(value: Value, originalValue: Value) =>
    value === originalValue ? undefined : value;
  return {
    displayName: getChange(values.displayName.trim(), original.displayName),
    handle: getChange(normalizeHandle(values.handle), original.handle),
    bio: getChange(values.bio.trim(), original.bio),
    country: getChange(values.country, original.country),
    geoCell: getChange(values.geoCell, original.geoCell),
    discoverable: getChange(values.discoverable, original.discoverable),
    avatarKey: getChange(avatarKey, original.avatar?.key ?? null),
  };
}

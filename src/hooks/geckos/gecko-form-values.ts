import type { MMKV } from "react-native-mmkv";

import type { Schemas } from "@/api/types";
import type { GeckoFields, OwnGecko } from "@/state/collection/own-gecko";

const LAST_VISIBILITY_KEY = "collection.last-visibility";

export function rememberVisibility(storage: MMKV, visibility: Schemas["GeckoVisibility"]): void {
  storage.set(LAST_VISIBILITY_KEY, visibility);
}

/** What a new gecko takes from its sibling, or from the pair that it hatched from. */
export type Clutch = Partial<Pick<GeckoFields, "sireId" | "damId" | "hatchDate" | "hatchApprox">>;

/** A first gecko is private; later ones start from the last choice. */
export function createNewGeckoFields(storage: MMKV, clutch?: Clutch): GeckoFields {
  return {
    name: "",
    idCode: "",
    sex: "unsexed",
    hatchDate: clutch?.hatchDate ?? null,
    hatchApprox: clutch?.hatchApprox ?? false,
    morph: "",
    traits: [],
    photos: [],
    sireId: clutch?.sireId ?? null,
    damId: clutch?.damId ?? null,
    status: "active",
    visibility: storage.getString(LAST_VISIBILITY_KEY) === "public" ? "public" : "private",
    notes: "",
  };
}

export function toGeckoFields(gecko: OwnGecko): GeckoFields {
  const { name, idCode, sex, hatchDate, hatchApprox, morph, traits, photos } = gecko;
  const { sireId, damId, status, visibility, notes } = gecko;
  return {
    name,
    idCode,
    sex,
    hatchDate,
    hatchApprox,
    morph,
    traits,
    photos,
    sireId,
    damId,
    status,
    visibility,
    notes,
  };
}

export function trimGeckoFields(fields: GeckoFields): GeckoFields {
  const { name, idCode, notes } = fields;
  return { ...fields, name: name.trim(), idCode: idCode.trim(), notes: notes.trim() };
}

const FORM_FIELDS_BY_API_FIELD: Record<string, keyof GeckoFields | undefined> = {
  name: "name",
  idCode: "idCode",
  sex: "sex",
  hatchDate: "hatchDate",
  morph: "traits",
  traits: "traits",
  photoKeys: "photos",
  sireId: "sireId",
  damId: "damId",
  notes: "notes",
};

/** Returns the form field that shows a server error on `path`, such as "traits.2". */
export function findErrorField(path = ""): keyof GeckoFields | undefined {
  return FORM_FIELDS_BY_API_FIELD[path.split(".")[0] ?? ""];
}

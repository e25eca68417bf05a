import type { Schemas } from "@/api/types";

import { isNamedRelative } from "./relatives";

type Offspring = Schemas["Offspring"];

export type OffspringGroup = { key: string; mate: Offspring["mate"]; items: Offspring[] };

function getMateKey(mate: Offspring["mate"]): string {
  if (mate === null) return "unknown";
  return isNamedRelative(mate) ? mate.id : mate.kind;
}

/** Groups keep the order of their first item, so that a further page moves none of them. */
export function groupOffspringByMate(offspring: Offspring[]): OffspringGroup[] {
  const groups = new Map<string, OffspringGroup>();
  for (const item of offspring) {
    const key = getMateKey(item.mate);
    const group = groups.get(key) ?? { key, mate: item.mate, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}

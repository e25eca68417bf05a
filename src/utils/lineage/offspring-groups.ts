import type { Schemas } from "@/api/types";

import { isNamedRelative } from "./relatives";

type Offspring = Schemas["Offspring"];

export type OffspringGroup = { key: string; mate: Offspring["mate"]; items: Offspring[] };

function getMateKey(mate: Offspring["mate"]): string {
  if (mate === null) return "unknown";
  return isNamedRelative(mate) ? mate.id : mate.kind;
}

function getHatchDate({ child }: Offspring): string {
  return (child.kind === "gecko" && child.hatchDate) || "";
}

/** Groups keep the order of their first item; inside each, the youngest comes first. */
export function groupOffspringByMate(offspring: Offspring[]): OffspringGroup[] {
  const groups = new Map<string, OffspringGroup>();
  for (const item of offspring) {
    const key = getMateKey(item.mate);
    const group = groups.get(key) ?? { key, mate: item.mate, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  for (const { items } of groups.values()) {
    items.sort((first, second) => getHatchDate(second).localeCompare(getHatchDate(first)));
  }
  return [...groups.values()];
}

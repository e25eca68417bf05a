import type { Schemas } from "@/api/types";

import { isNamedRelative } from "./relatives";

type Offspring = Schemas["Offspring"];

export type MateGroup = Pick<Offspring, "mate" | "isMatePending"> & {
  id: string;
  items: Offspring[];
};

/** A cell of the Offspring tab. Each group is one card, which starts with its `mate` row. */
export type OffspringListRow = { id: string } & (
  | { type: "mate"; group: MateGroup }
  | { type: "addSibling"; siblingOfId: string }
  | { type: "offspring"; offspring: Offspring; isLast: boolean }
);

/** A mate's pending and settled links form separate groups, so that one badge covers a group. */
function getGroupId({ mate, isMatePending }: Offspring): string {
  if (mate === null) return "unknown";
  return `${isNamedRelative(mate) ? mate.id : mate.kind}:${isMatePending}`;
}

function getHatchDate({ child }: Offspring): string {
  return (child.kind === "gecko" && child.hatchDate) || "";
}

/** Groups keep the order of their first item; inside each, the youngest comes first. */
function groupByMate(offspring: Offspring[]): MateGroup[] {
  const groups = new Map<string, MateGroup>();
  for (const item of offspring) {
    const id = getGroupId(item);
    const { mate, isMatePending } = item;
    const group = groups.get(id) ?? { id, mate, isMatePending, items: [] };
    group.items.push(item);
    groups.set(id, group);
  }
  for (const { items } of groups.values()) {
    items.sort((first, second) => getHatchDate(second).localeCompare(getHatchDate(first)));
  }
  return [...groups.values()];
}

/** `editorId` is the signed-in user's id, or null when they may not add to this gecko's offspring. */
export function listOffspringRows(
  offspring: Offspring[],
  editorId: string | null,
): OffspringListRow[] {
  return groupByMate(offspring).flatMap((group) => {
    const { id, items } = group;
    const [siblingOfId] = items.flatMap(({ child }) =>
      child.kind === "gecko" && child.owner.id === editorId ? [child.id] : [],
    );
    const rows: OffspringListRow[] = [{ type: "mate", id, group }];
    if (siblingOfId) rows.push({ type: "addSibling", id: `${id}:addSibling`, siblingOfId });
    return rows.concat(
      items.map((item, index) => ({
        type: "offspring",
        id: item.link.id,
        offspring: item,
        isLast: index === items.length - 1,
      })),
    );
  });
}

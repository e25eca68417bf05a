import type { Schemas } from "@/api/types";
import { GeckoTagChip } from "@/components/geckos/gecko-tag-chip";
import { ChipGroup } from "@/components/ui/chip";

export function PostTags({ geckos }: Pick<Schemas["Post"], "geckos">) {
  if (geckos.length === 0) return null;
  return (
    <ChipGroup>
      {geckos.map((gecko) => (
        <GeckoTagChip key={gecko.id} gecko={gecko} />
      ))}
    </ChipGroup>
  );
}

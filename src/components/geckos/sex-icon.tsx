import type { Schemas } from "@/api/types";
import { Icon } from "@/components/ui/icon";
import type { ColorName } from "@/constants/theme";

type SexIconProps = { sex: Schemas["GeckoSex"]; size?: number; color?: ColorName };

/** Decorative, and absent for an unsexed gecko: the enclosing label must name the sex. */
export function SexIcon({ sex, size = 16, color }: SexIconProps) {
  if (sex === "unsexed") return null;
  return <Icon name={sex} size={size} color={color ?? sex} />;
}

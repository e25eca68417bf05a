import { useFormatters } from "@/hooks/use-formatters";

import { Text, type TextProps } from "./text";

type CharacterCounterProps = TextProps & { count: number; limit: number };

export function CharacterCounter({ count, limit, ...props }: CharacterCounterProps) {
  const { formatNumber } = useFormatters();
  const isOverLimit = count > limit;
  return (
    <Text
      variant="caption"
      align="right"
      color={isOverLimit ? "danger" : "textSecondary"}
      weight={isOverLimit ? "semibold" : "regular"}
      {...props}
    >
      {`${formatNumber(count)} / ${formatNumber(limit)}`}
    </Text>
  );
}

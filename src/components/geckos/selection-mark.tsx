import { Icon } from "@/components/ui/icon";

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  if (isSelected) return <Icon name="checkCircle" color="accent" />;
  return <Icon name="circle" color="textSecondary" />;
}

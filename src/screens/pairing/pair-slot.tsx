import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GeckoCard } from "@/components/geckos/gecko-card";
import { GeckoOptionList, type OptionSection } from "@/components/lineage/gecko-option-list";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { useGecko } from "@/hooks/geckos/use-gecko";
import { createStyles, useTheme } from "@/hooks/use-theme";
import { playHaptic } from "@/utils/haptics";

/** At large text sizes the slots stack, each as wide as the screen. */
const getAspectRatio = (isLargeText: boolean) => (isLargeText ? 1.25 : 0.9);

type SlotProps = { sex: "male" | "female"; onPress: () => void };

function EmptySlot({ sex, onPress }: SlotProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable aria-label={t(`pairing.choose.${sex}`)} style={styles.empty} onPress={onPress}>
      <Icon name={sex} size={32} color={sex} />
      <Text variant="label" weight="semibold" color="accent" align="center">
        {t(`pairing.choose.${sex}`)}
      </Text>
    </Pressable>
  );
}

function ChosenSlot({ geckoId, ...props }: SlotProps & { geckoId: string }) {
  const styles = useStyles();
  const { data, error, isPaused } = useGecko(geckoId);
  const aspectRatio = getAspectRatio(useTheme().isLargeText);
  if (!data && (error || isPaused)) return <EmptySlot {...props} />;
  if (!data) return <Skeleton aspectRatio={aspectRatio} radius={radii.card} />;
  return (
    <>
      <GeckoCard gecko={data} aspectRatio={aspectRatio} onPress={props.onPress} />
      <View style={styles.changeIcon}>
        <Icon name="transfer" size={14} color="onPhoto" />
      </View>
    </>
  );
}

type PairSlotProps = {
  sex: "male" | "female";
  geckoId: string | undefined;
  onChange: (geckoId: string) => void;
};

/** One half of the pair. Pressing it opens a picker of that sex. */
export function PairSlot({ sex, geckoId, onChange }: PairSlotProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const slotProps = { sex, onPress: () => setIsPickerOpen(true) };
  const sections = (["own", "other"] as const).map((source): OptionSection => ({
    key: source,
    title: t(source === "own" ? `lineage.picker.own.${sex}` : "lineage.picker.otherKeepers"),
    includesOption: (option) => option.source === source && option.sex === sex,
  }));

  return (
    <View style={styles.slot}>
      {geckoId ? <ChosenSlot {...slotProps} geckoId={geckoId} /> : <EmptySlot {...slotProps} />}
      <BottomSheet
        layout="list"
        title={t(`pairing.choose.${sex}`)}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <GeckoOptionList
          sections={sections}
          selectedId={geckoId}
          onSelect={({ id }) => {
            playHaptic("selection");
            onChange(id);
            setIsPickerOpen(false);
          }}
        />
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  slot: isLargeText ? { width: "100%" } : { flex: 1 },
  changeIcon: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
    pointerEvents: "none",
  },
  empty: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    aspectRatio: getAspectRatio(isLargeText),
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
}));

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { GeckoRow } from "@/components/geckos/gecko-row";
import { ActionSheet, type ActionSheetItem } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useLinkActions } from "@/hooks/lineage/use-link-actions";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useFormatters } from "@/hooks/use-formatters";
import { joinLabels } from "@/utils/join-labels";
import { describeLink, isNamedRelative } from "@/utils/lineage/relatives";

import { RelativePhoto } from "./relative-photo";
import { useOpenRelative } from "./use-open-relative";

/** The parent's owner decides on a link to a gecko that someone else keeps. */
function LinkMenu({ link, name }: { link: Schemas["ParentLink"]; name: string }) {
  const { t } = useTranslation();
  const { verifyLink, rejectLink } = useLinkActions();
  const [isOpen, setIsOpen] = useState(false);
  const isPending = link.state === "pending";

  const verifyItem: ActionSheetItem = {
    label: t("lineage.linkActions.verify.label"),
    icon: "verified",
    onPress: () => void verifyLink(link.id),
  };
  const rejectItem: ActionSheetItem = {
    label: t(`lineage.linkActions.${isPending ? "reject" : "withdraw"}.label`),
    icon: "close",
    isDestructive: true,
    onPress: () => void rejectLink(link, name),
  };

  return (
    <>
      <IconButton
        icon="more"
        label={t("lineage.offspring.linkOptions", { name })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={isPending ? [verifyItem, rejectItem] : [rejectItem]}
      />
    </>
  );
}

type OffspringRowProps = { offspring: Schemas["Offspring"]; canDecide: boolean };

export function OffspringRow({ offspring: { child, link }, canDecide }: OffspringRowProps) {
  const { t } = useTranslation();
  const { userId } = useUserSession();
  const { formatDate, formatMonthYear } = useFormatters();
  const openRelative = useOpenRelative();
  const isNamed = isNamedRelative(child);
  const isOwn = isNamed && child.owner.id === userId;
  const name = isNamed ? child.name : t(`lineage.offspring.${child.kind}`);

  return (
    <View style={styles.row}>
      <View style={styles.identity}>
        {child.kind === "gecko" ? (
          <GeckoRow
            gecko={child}
            subtitle={joinLabels([
              child.hatchDate &&
                (child.hatchApprox ? formatMonthYear : formatDate)(child.hatchDate),
              isOwn ? child.idCode : `@${child.owner.handle}`,
              link.state === "pending" && t("common.pending"),
            ])}
            onPress={() => openRelative(child)}
          />
        ) : (
          <ListRow
            leading={<RelativePhoto relative={child} size={52} />}
            title={name}
            subtitle={link.state === "pending" ? t("common.pending") : describeLink(t, link)}
            onPress={isNamed ? () => openRelative(child) : undefined}
          />
        )}
      </View>
      {canDecide && !isOwn && <LinkMenu link={link} name={name} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  identity: { flex: 1 },
});

import { router, type Href } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createShareUrl } from "@/api/share-url";
import { useSafetyActions } from "@/components/safety/use-safety-actions";
import { ActionSheet, type ActionSheetItem } from "@/components/ui/action-sheet";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import type { IconName } from "@/components/ui/icon";
import { useDeleteGecko } from "@/hooks/geckos/use-delete-gecko";
import type { DisplayedGecko } from "@/hooks/geckos/use-gecko";
import { useShareSheet } from "@/hooks/use-share-sheet";
import { isInKeepersCare } from "@/utils/geckos/collection-filter";

type GeckoHeaderButtonsProps = { gecko: DisplayedGecko; isOwn: boolean; canEdit: boolean };

function createLinkItem(label: string, icon: IconName, href: Href): ActionSheetItem {
  return { label, icon, onPress: () => router.push(href) };
}

function useMenuItems({ gecko, isOwn, canEdit }: GeckoHeaderButtonsProps): ActionSheetItem[] {
  const { t } = useTranslation();
  const { id, owner, isUnsent = false } = gecko;
  const deleteGecko = useDeleteGecko(gecko);
  const safetyItems = useSafetyActions({
    targetType: "gecko",
    targetId: id,
    owner,
    onBlocked: () => router.back(),
  });
  const canPair = gecko.sex !== "unsexed" && !isUnsent;
  // A suspended owner can still turn a share link off.
  const canShare = isOwn && !isUnsent;

  const items: (ActionSheetItem | false)[] = [
    canPair &&
      createLinkItem(t("geckos.actions.pairingCheck"), "pairing", `/pairing?geckoId=${id}`),
    canPair &&
      isOwn &&
      isInKeepersCare(gecko) &&
      createLinkItem(t("geckos.actions.matches"), "sparkles", `/geckos/${id}/matches`),
    canEdit &&
      createLinkItem(t("geckos.actions.addSibling"), "add", `/gecko-editor?siblingOfId=${id}`),
    canEdit && createLinkItem(t("geckos.actions.post"), "compose", `/compose?geckoId=${id}`),
    canShare &&
      createLinkItem(t("geckos.actions.sharePedigree"), "certificate", `/geckos/${id}/share`),
    canEdit &&
      !isUnsent &&
      createLinkItem(t("geckos.actions.transfer"), "transfer", `/geckos/${id}/transfer`),
    canEdit && {
      label: t("geckos.actions.delete"),
      icon: "delete",
      isDestructive: true,
      onPress: deleteGecko,
    },
  ];
  return [...items.filter((item) => item !== false), ...safetyItems];
}

export function GeckoHeaderButtons(props: GeckoHeaderButtonsProps) {
  const { gecko, canEdit } = props;
  const { t } = useTranslation();
  const shareLink = useShareSheet();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = useMenuItems(props);

  function shareGecko() {
    shareLink({ url: createShareUrl(`/geckos/${gecko.id}`), title: gecko.name });
  }

  return (
    <HeaderButtons>
      {canEdit && (
        <>
          <HeaderButton
            icon="scale"
            label={t("growth.log")}
            onPress={() => router.push(`/geckos/${gecko.id}/weight`)}
          />
          <HeaderButton
            icon="edit"
            label={t("geckos.actions.edit")}
            onPress={() => router.push(`/gecko-editor?id=${gecko.id}`)}
          />
        </>
      )}
      {!canEdit && gecko.visibility === "public" && (
        <HeaderButton icon="share" label={t("common.share")} onPress={shareGecko} />
      )}
      {menuItems.length > 0 && (
        <HeaderButton icon="more" label={t("common.more")} onPress={() => setIsMenuOpen(true)} />
      )}
      <ActionSheet
        title={gecko.name}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={menuItems}
      />
    </HeaderButtons>
  );
}

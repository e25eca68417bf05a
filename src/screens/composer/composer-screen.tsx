import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GeckoTagPicker } from "@/components/geckos/gecko-tag-picker";
import { ActionSheet } from "@/components/ui/action-sheet";
import { HeaderAction } from "@/components/ui/header-buttons";
import { Icon, type IconName } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useComposer, type ComposerParams } from "@/hooks/composer/use-composer";
import { useLeavePrompt } from "@/hooks/composer/use-leave-prompt";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useIsOnline } from "@/hooks/use-is-online";

import { CaptionForm } from "./caption-form";
import { ComposerPhotos } from "./composer-photos";

const KINDS = ["post", "story"] as const;

function Footnote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.footnoteText}>
        {text}
      </Text>
    </View>
  );
}

export function ComposerScreen(params: ComposerParams) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const composer = useComposer(params);
  const { content, updateContent, photoProblem, rejectionReason } = composer;
  const leavePrompt = useLeavePrompt(composer.hasDraft);
  const [isImporting, setIsImporting] = useState(false);

  function shareAndClose() {
    if (!composer.sharePost()) return;
    leavePrompt.allowLeaving();
    router.dismissTo("/");
  }

  function discardAndLeave() {
    composer.discardContent();
    leavePrompt.continueLeaving();
  }

  return (
    <>
      <CaptionForm
        text={content.text}
        placeholder={t(`composer.placeholder.${content.kind}`)}
        onChangeText={(text) => updateContent({ text })}
        header={
          <>
            <ReadOnlyNotice />
            {rejectionReason && (
              <Notice
                tone="danger"
                title={t("common.notSent")}
                message={getErrorMessage(rejectionReason)}
              />
            )}
            {!isOnline && (
              <Notice tone="warning" icon="offline" message={t("composer.offlineNote")} />
            )}
            <SegmentedControl
              label={t("composer.kind")}
              options={KINDS.map((kind) => ({ value: kind, label: t(`composer.kinds.${kind}`) }))}
              value={content.kind}
              onChange={(kind) => updateContent({ kind })}
            />
            <ComposerPhotos
              draftKey={composer.draftKey}
              photos={content.photos}
              error={photoProblem && t(`composer.${photoProblem}`)}
              onChange={(photos) => updateContent({ photos })}
              onImportingChange={setIsImporting}
            />
          </>
        }
      >
        <GeckoTagPicker
          selectedIds={content.geckoIds}
          onChange={(geckoIds) => updateContent({ geckoIds })}
        />
        {content.kind === "story" && <Footnote icon="clock" text={t("composer.storyNote")} />}
        <Footnote icon="shield" text={t("composer.privacyNote")} />
      </CaptionForm>
      <ActionSheet
        isOpen={leavePrompt.isAsking}
        title={t("composer.leave.title")}
        items={[
          {
            label: t("composer.leave.keep"),
            icon: "document",
            onPress: leavePrompt.continueLeaving,
          },
          {
            label: t("composer.leave.discard"),
            icon: "delete",
            isDestructive: true,
            onPress: discardAndLeave,
          },
        ]}
        onClose={leavePrompt.closePrompt}
      />
      <Stack.Screen
        options={{
          title: t(`composer.title.${content.kind}`),
          headerRight: () => (
            <HeaderAction
              label={t("common.share")}
              isDisabled={isReadOnly || isImporting}
              onPress={shareAndClose}
            />
          ),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  footnoteText: { flex: 1 },
});

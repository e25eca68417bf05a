import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { NotFoundState } from "@/components/ui/error-state";
import { HeaderAction } from "@/components/ui/header-buttons";
import { Notice } from "@/components/ui/notice";
import { Photo } from "@/components/ui/photo";
import { QueryFallback } from "@/components/ui/query-state";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { usePostEditForm } from "@/hooks/composer/use-post-edit-form";
import { usePostWithChanges } from "@/hooks/posts/use-pending-changes";
import { usePostDetail } from "@/hooks/posts/use-post-detail";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { createStyles } from "@/hooks/use-theme";

import { CaptionForm } from "./caption-form";
import { DescriptionField } from "./description-field";

type EditPostFormProps = { cachedPost: Schemas["Post"]; draftId?: string };

function EditPostForm({ cachedPost, draftId }: EditPostFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const isReadOnly = useIsReadOnly();
  const post = usePostWithChanges(cachedPost);
  const form = usePostEditForm(post, draftId);

  return (
    <CaptionForm
      text={form.text}
      placeholder={t("composer.placeholder.post")}
      onChangeText={form.setText}
      header={
        <>
          <ReadOnlyNotice />
          {form.rejectionReason && (
            <Notice
              tone="danger"
              title={t("common.notSent")}
              message={getErrorMessage(form.rejectionReason)}
            />
          )}
        </>
      }
    >
      <Section title={t("composer.description.section")} footer={t("composer.description.hint")}>
        {post.photos.map((photo, index) => (
          <View key={photo.key} style={styles.photoRow}>
            <Photo photo={photo} style={styles.photo} />
            <DescriptionField
              isLabelHidden
              label={t("composer.description.ofPhoto", { position: index + 1 })}
              value={form.photoDescriptions[index] ?? ""}
              containerStyle={styles.description}
              onChangeText={(description) => form.setDescription(index, description)}
            />
          </View>
        ))}
      </Section>
      <Stack.Screen
        options={{
          headerRight: () => (
            <HeaderAction
              label={t("common.save")}
              isDisabled={isReadOnly || !form.isValid}
              isLoading={form.isSaving}
              onPress={form.savePost}
            />
          ),
        }}
      />
    </CaptionForm>
  );
}

export function EditPostScreen({ postId, draftId }: { postId: string; draftId?: string }) {
  const { t } = useTranslation();
  const { userId } = useUserSession();
  const { post, query } = usePostDetail(postId);

  return (
    <>
      {post?.authorId === userId && <EditPostForm cachedPost={post} draftId={draftId} />}
      {post && post.authorId !== userId && <NotFoundState />}
      {!post && (
        <QueryFallback
          error={query.error}
          isPaused={query.isPaused}
          skeleton={<SkeletonRows count={3} />}
          onRetry={query.retry}
        />
      )}
      <Stack.Screen options={{ title: t("posts.edit") }} />
    </>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  photoRow: { flexDirection: isLargeText ? "column" : "row", gap: spacing.md },
  photo: { width: 100, height: 126, borderRadius: radii.medium },
  description: { flexGrow: 1, flexShrink: 1 },
}));

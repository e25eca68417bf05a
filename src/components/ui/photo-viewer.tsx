import { use, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { getPhotoKey, type PhotoSource } from "@/api/photo-source";
import { LightStatusBar } from "@/components/light-status-bar";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";

import { Badge } from "./badge";
import { IconButton } from "./icon-button";
import { OverlayModal, WindowInsetsContext } from "./overlay-modal";
import { Text } from "./text";
import { ZoomablePhoto } from "./zoomable-photo";

type PageControlsProps = { pageIndex: number; total: number; onChange: (index: number) => void };

function PageControls({ pageIndex, total, onChange }: PageControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().pageControls}>
      <IconButton
        variant="overlay"
        icon="chevronLeft"
        label={t("ui.previousPhoto")}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Badge tone="overlay" label={`${pageIndex + 1} / ${total}`} />
      <IconButton
        variant="overlay"
        icon="chevronRight"
        label={t("ui.nextPhoto")}
        isDisabled={pageIndex === total - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

type PhotoViewerProps = {
  photos: readonly PhotoSource[];
  initialIndex?: number;
  onClose: () => void;
};

/** Full-screen photos. Mount it to open it. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { Pager } = usePlatformServices();
  const styles = useStyles();
  const insets = use(WindowInsetsContext);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const total = photos.length;
  const description = photos[pageIndex]?.description;

  return (
    <OverlayModal label={t("ui.photo")} onClose={onClose}>
      <LightStatusBar />
      <View style={styles.backdrop}>
        <Pager
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
          isSwipeEnabled={!isZoomed}
          style={styles.fill}
        >
          {photos.map((photo, index) => (
            <View key={getPhotoKey(photo)} collapsable={false} style={styles.fill}>
              {Math.abs(index - pageIndex) <= 1 && (
                <ZoomablePhoto
                  photo={photo}
                  label={photo.description || t("ui.photoPosition", { position: index + 1, total })}
                  onZoomChange={setIsZoomed}
                  onDismiss={onClose}
                />
              )}
            </View>
          ))}
        </Pager>
        <View style={[styles.topControls, { marginTop: insets.top }]}>
          <IconButton
            variant="overlay"
            icon="close"
            label={t("common.close")}
            onPress={() => onClose()}
          />
        </View>
        {!isZoomed && (
          <View style={[styles.bottomControls, { marginBottom: insets.bottom }]}>
            {description ? (
              <ScrollView key={pageIndex} indicatorStyle="white" style={styles.descriptionFrame}>
                <Text variant="caption" color="onPhoto" style={styles.description}>
                  {description}
                </Text>
              </ScrollView>
            ) : null}
            {total > 1 && (
              <PageControls pageIndex={pageIndex} total={total} onChange={setPageIndex} />
            )}
          </View>
        )}
      </View>
    </OverlayModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  topControls: { position: "absolute", top: spacing.sm, left: screenPadding },
  bottomControls: {
    position: "absolute",
    left: screenPadding,
    right: screenPadding,
    bottom: spacing.lg,
    alignItems: "center",
    gap: spacing.md,
  },
  description: { padding: spacing.md },
  descriptionFrame: {
    maxHeight: 148,
    borderRadius: radii.medium,
    backgroundColor: colors.photoOverlay,
  },
  pageControls: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
}));

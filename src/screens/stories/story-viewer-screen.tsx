import { router, useIsFocused } from "expo-router";
import { Keyboard, StyleSheet, View } from "react-native";

import { LightStatusBar } from "@/components/light-status-bar";
import { QueryFallback } from "@/components/ui/query-state";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { colorsByScheme, radii } from "@/constants/theme";
import { useStoryGroups } from "@/hooks/stories/use-story-groups";
import { useStoryViewer } from "@/hooks/stories/use-story-viewer";
import { ThemeContext, useTheme, type Theme } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";
import type { StoryGroup } from "@/state/story-groups";

import { StoryFallback } from "./story-fallback";
import { StoryPage } from "./story-page";
import { SwipeToClose } from "./swipe-to-close";

const viewerColors = { ...colorsByScheme.dark, background: colorsByScheme.dark.photoBackdrop };

function closeViewer() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

function StoryPager({ groups, authorId }: { groups: StoryGroup[]; authorId: string }) {
  const { Pager } = usePlatformServices();
  const viewer = useStoryViewer(groups, authorId, closeViewer);

  function handleSwipe(pageIndex: number) {
    // The reply input of the previous page would keep the keyboard.
    Keyboard.dismiss();
    viewer.setPageIndex(pageIndex);
  }

  return (
    <Pager pageIndex={viewer.pageIndex} onPageChange={handleSwipe} style={styles.screen}>
      {viewer.pages.map(({ authorId, group }, index) => (
        <View key={authorId} collapsable={false} style={styles.screen}>
          {!group && <StoryFallback onClose={closeViewer} />}
          {group && Math.abs(index - viewer.pageIndex) <= 1 && (
            <StoryPage
              group={group}
              isActive={index === viewer.pageIndex}
              onNextKeeper={viewer.showNextKeeper}
              onPreviousKeeper={viewer.showPreviousKeeper}
              onClose={closeViewer}
            />
          )}
        </View>
      ))}
    </Pager>
  );
}

/** Always dark, whatever the app's appearance. */
export function StoryViewerScreen({ authorId }: { authorId: string }) {
  const theme: Theme = { ...useTheme(), colorScheme: "dark", colors: viewerColors };
  const query = useStoryGroups();
  const isFocused = useIsFocused();
  // A link can name a story that is newer than the cache.
  const isAuthorLoading =
    query.isFetching &&
    !query.isFetchedAfterMount &&
    !query.data?.some(({ author }) => author.id === authorId);

  return (
    <ThemeContext value={theme}>
      {isFocused && <LightStatusBar />}
      <View style={styles.screen} onAccessibilityEscape={closeViewer}>
        <SwipeToClose onClose={closeViewer}>
          {query.data && !isAuthorLoading ? (
            <StoryPager groups={query.data} authorId={authorId} />
          ) : (
            <StoryFallback onClose={closeViewer}>
              <QueryFallback
                error={query.error}
                isPaused={query.isPaused}
                onRetry={() => void query.refetch()}
                skeleton={
                  <SkeletonGroup style={styles.screen}>
                    <Skeleton height="90%" radius={radii.card} />
                  </SkeletonGroup>
                }
              />
            </StoryFallback>
          )}
        </SwipeToClose>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: viewerColors.background },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PostCard, PostCardSkeleton } from "@/components/posts/post-card";
import { spacing } from "@/constants/theme";
import { usePostResults } from "@/hooks/discover/use-discover-results";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";

import { NoResults } from "./no-results";
import { ResultsList } from "./results-list";

export function PostResults({ discover, header }: { discover: DiscoverState; header: ReactNode }) {
  const results = usePostResults(discover.search);

  return (
    <ResultsList
      discover={discover}
      results={results}
      renderItem={({ item }) => <PostCard post={item} />}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      skeleton={<PostCardSkeleton />}
      empty={<NoResults discover={discover} segment="posts" />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});

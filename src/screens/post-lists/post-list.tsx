import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { PostCard, PostCardSkeleton } from "@/components/posts/post-card";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { spacing } from "@/constants/theme";
import type { PagedQuery } from "@/hooks/use-paged-query";

type PostListProps = { query: PagedQuery<Schemas["Post"]>; empty: ReactElement };

export function PostList({ query, empty }: PostListProps) {
  return (
    <PagedList
      query={query}
      data={query.items}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} />}
      ListHeaderComponent={<OfflineBar />}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      skeleton={<PostCardSkeleton />}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });

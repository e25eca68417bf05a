import { useLocalSearchParams } from "expo-router";

import { PostDetailScreen } from "@/screens/post-detail/post-detail-screen";

export default function PostRoute() {
  const { id, commentId } = useLocalSearchParams<{ id: string; commentId?: string }>();
  return <PostDetailScreen key={id} postId={id} linkedCommentId={commentId} />;
}

import { useLocalSearchParams } from "expo-router";

import { PostDetailScreen } from "@/screens/post-detail/post-detail-screen";

export default function PostRoute() {
  const { id, commentId, section } = useLocalSearchParams<{
    id: string;
    commentId?: string;
    section?: string;
  }>();
  return (
    <PostDetailScreen
      key={id}
      postId={id}
      linkedCommentId={commentId}
      opensAtComments={section === "comments"}
    />
  );
}

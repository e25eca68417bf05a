import { useLocalSearchParams } from "expo-router";

import { LikersScreen } from "@/screens/post-lists/likers-screen";

export default function PostLikesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LikersScreen postId={id} />;
}

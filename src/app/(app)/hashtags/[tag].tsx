import { useLocalSearchParams } from "expo-router";

import { HashtagScreen } from "@/screens/post-lists/hashtag-screen";

export default function HashtagRoute() {
  const { tag } = useLocalSearchParams<{ tag: string }>();
  return <HashtagScreen tag={tag} />;
}

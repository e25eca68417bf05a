import { useLocalSearchParams } from "expo-router";

import { StoryViewerScreen } from "@/screens/stories/story-viewer-screen";

export default function StoryViewerRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <StoryViewerScreen authorId={userId} />;
}

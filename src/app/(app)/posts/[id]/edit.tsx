import { useLocalSearchParams } from "expo-router";

import { EditPostScreen } from "@/screens/composer/edit-post-screen";

export default function EditPostRoute() {
  const { id, draftId } = useLocalSearchParams<{ id: string; draftId?: string }>();
  return <EditPostScreen postId={id} draftId={draftId} />;
}

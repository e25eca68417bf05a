import { useLocalSearchParams } from "expo-router";

import { EditPostScreen } from "@/screens/composer/edit-post-screen";

export default function EditPostRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPostScreen postId={id} />;
}

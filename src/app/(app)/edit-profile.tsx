import { useLocalSearchParams } from "expo-router";

import { EditProfileScreen } from "@/screens/profile/edit-profile-screen";

export default function EditProfileRoute() {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  return <EditProfileScreen draftId={draftId} />;
}

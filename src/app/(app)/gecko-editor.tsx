import { useLocalSearchParams } from "expo-router";

import { GeckoEditorScreen } from "@/screens/gecko-editor/gecko-editor-screen";

export default function GeckoEditorRoute() {
  const { id, siblingOfId, draftId } = useLocalSearchParams<{
    id?: string;
    siblingOfId?: string;
    draftId?: string;
  }>();
  return <GeckoEditorScreen geckoId={id} siblingOfId={siblingOfId} draftId={draftId} />;
}

import { useLocalSearchParams } from "expo-router";

import { GeckoEditorScreen } from "@/screens/gecko-editor/gecko-editor-screen";

export default function GeckoEditorRoute() {
  const { id, siblingOfId, sireId, damId, draftId } = useLocalSearchParams<{
    id?: string;
    siblingOfId?: string;
    sireId?: string;
    damId?: string;
    draftId?: string;
  }>();
  return (
    <GeckoEditorScreen
      geckoId={id}
      siblingOfId={siblingOfId}
      sireId={sireId}
      damId={damId}
      draftId={draftId}
    />
  );
}

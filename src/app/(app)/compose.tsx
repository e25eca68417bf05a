import { useLocalSearchParams } from "expo-router";

import { ComposerScreen } from "@/screens/composer/composer-screen";

export default function ComposeRoute() {
  const { kind, geckoId, hashtag, draftId } = useLocalSearchParams<{
    kind?: string;
    geckoId?: string;
    hashtag?: string;
    draftId?: string;
  }>();
  return (
    <ComposerScreen
      kind={kind === "story" || kind === "post" ? kind : undefined}
      geckoId={geckoId}
      hashtag={hashtag}
      draftId={draftId}
    />
  );
}

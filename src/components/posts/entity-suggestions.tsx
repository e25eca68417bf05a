import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { useHashtagSuggestions } from "@/hooks/composer/use-hashtag-suggestions";
import { useKeeperSearch } from "@/hooks/keepers/use-keeper-search";
import { screenPadding } from "@/constants/theme";
import type { PartialEntity } from "@/utils/rich-text";

const MAX_SUGGESTION_COUNT = 10;

type SuggestionsProps = { query: string; onSelect: (value: string) => void };
type Participants = { participants?: readonly Schemas["UserSummary"][] };

function SuggestionRow({ children }: { children: ReactNode[] }) {
  return children.length > 0 && <ChipScroller style={styles.row}>{children}</ChipScroller>;
}

function MentionSuggestions({
  query,
  onSelect,
  participants = [],
}: SuggestionsProps & Participants) {
  const { keepers } = useKeeperSearch(query);
  const matchingParticipants = participants.filter(({ handle }) =>
    handle.toLowerCase().startsWith(query.toLowerCase()),
  );
  const usersById = new Map([...matchingParticipants, ...keepers].map((user) => [user.id, user]));

  return (
    <SuggestionRow>
      {[...usersById.values()].slice(0, MAX_SUGGESTION_COUNT).map((user) => (
        <Chip
          key={user.id}
          label={`@${user.handle}`}
          detail={user.displayName}
          leading={<Avatar user={user} size={26} />}
          onPress={() => onSelect(user.handle)}
        />
      ))}
    </SuggestionRow>
  );
}

function HashtagSuggestions({ query, onSelect }: SuggestionsProps) {
  return (
    <SuggestionRow>
      {useHashtagSuggestions(query).map(({ tag }) => (
        <Chip key={tag} label={`#${tag}`} onPress={() => onSelect(tag)} />
      ))}
    </SuggestionRow>
  );
}

type EntitySuggestionsProps = Participants & {
  entity: PartialEntity | undefined;
  onSelect: (value: string) => void;
};

/** One line of completions for the mention or hashtag being typed. `participants` come first. */
export function EntitySuggestions({ entity, participants, onSelect }: EntitySuggestionsProps) {
  if (!entity) return null;
  return entity.type === "mention" ? (
    <MentionSuggestions query={entity.query} participants={participants} onSelect={onSelect} />
  ) : (
    <HashtagSuggestions query={entity.query} onSelect={onSelect} />
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: 4 - screenPadding } });

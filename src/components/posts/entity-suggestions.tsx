import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { useHashtagSuggestions } from "@/hooks/composer/use-hashtag-suggestions";
import { useKeeperSearch } from "@/hooks/keepers/use-keeper-search";
import type { PartialEntity } from "@/utils/rich-text";

const MAX_SUGGESTION_COUNT = 10;

type SuggestionsProps = {
  entity: PartialEntity;
  /** Users to offer before the search results. */
  participants?: readonly Schemas["UserSummary"][];
  style?: StyleProp<ViewStyle>;
  onSelect: (value: string) => void;
};

function SuggestionRow({
  style,
  children,
}: Pick<SuggestionsProps, "style"> & { children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <View style={style}>
      <ChipScroller>{children}</ChipScroller>
    </View>
  );
}

function MentionSuggestions({
  entity: { query },
  participants = [],
  style,
  onSelect,
}: SuggestionsProps) {
  const { keepers } = useKeeperSearch(query);
  const matchingParticipants = participants.filter(({ handle }) =>
    handle.toLowerCase().startsWith(query.toLowerCase()),
  );
  const usersById = new Map([...matchingParticipants, ...keepers].map((user) => [user.id, user]));

  return (
    <SuggestionRow style={style}>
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

function HashtagSuggestions({ entity: { query }, style, onSelect }: SuggestionsProps) {
  return (
    <SuggestionRow style={style}>
      {useHashtagSuggestions(query).map(({ tag }) => (
        <Chip key={tag} label={`#${tag}`} onPress={() => onSelect(tag)} />
      ))}
    </SuggestionRow>
  );
}

/** One line of completions for the mention or hashtag being typed, or nothing. */
export function EntitySuggestions({
  entity,
  ...props
}: Omit<SuggestionsProps, "entity"> & { entity?: PartialEntity }) {
  if (!entity) return null;
  const Suggestions = entity.type === "mention" ? MentionSuggestions : HashtagSuggestions;
  return <Suggestions entity={entity} {...props} />;
}

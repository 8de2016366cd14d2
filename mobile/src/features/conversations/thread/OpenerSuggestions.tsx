import type {ConversationPreview} from '@samewhere/contract';
import {Card, Icon, Row, SectionHeader, Stack, Text} from '../../../ui';
import {useOpenerSuggestions} from '../openers/useOpenerDraft';

interface OpenerSuggestionsProps {
  conversation: ConversationPreview;
  onSelect(opener: string): void;
}

/** Fills an empty conversation. A Romantic connection exists only after a match, so its openers cannot show earlier. */
export function OpenerSuggestions({
  conversation: {connection, sharedEvent},
  onSelect,
}: OpenerSuggestionsProps) {
  const {openers, showMoreOpeners} = useOpenerSuggestions(
    connection?.mode ?? 'social',
    sharedEvent,
  );
  return (
    <>
      <SectionHeader
        title="Ways to say hi"
        action={{label: 'More ideas', onPress: showMoreOpeners}}
      />
      <Stack gap={8}>
        {openers.map(opener => (
          <Card key={opener} onPress={() => onSelect(opener)}>
            <Row gap={12}>
              <Stack flex={1}>
                <Text weight="500">{opener}</Text>
              </Stack>
              <Icon name="plus" color="accentText" />
            </Row>
          </Card>
        ))}
      </Stack>
    </>
  );
}

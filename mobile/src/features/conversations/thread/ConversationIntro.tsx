import type {ConversationPreview, SharedEvent} from '@samewhere/contract';
import {formatEventTitleAndStart, isolateBidi} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {INTENT_DESCRIPTORS} from '../../../theme';
import {
  Banner,
  Card,
  EventThumbnail,
  Icon,
  IconLabel,
  Row,
  Stack,
  Text,
} from '../../../ui';

function listIntentLines(
  {viewerIntent, intent}: SharedEvent,
  displayName: string,
) {
  if (viewerIntent === intent) {
    return [{intent, label: INTENT_DESCRIPTORS[intent].sharedLabel}];
  }
  return [
    {
      intent: viewerIntent,
      label: `You: ${INTENT_DESCRIPTORS[viewerIntent].label}`,
    },
    {
      intent,
      label: `${isolateBidi(displayName)}: ${INTENT_DESCRIPTORS[intent].label}`,
    },
  ];
}

/** What precedes the first message: how delivery works, and the event that the two people share. */
export function ConversationIntro({
  conversation: {peer, sharedEvent, connection},
}: {
  conversation: ConversationPreview;
}) {
  const navigation = useAppNavigation();
  return (
    <Stack gap={12}>
      <Banner
        tone="success"
        icon="lock"
        title="End-to-end encrypted."
        message="Messages stay on your two phones, never on our servers, so they arrive when you both have the app open."
      />
      {connection?.mode === 'romantic' && (
        <Banner
          tone="romantic"
          icon="heart"
          title="You both connected in Romantic."
        />
      )}
      {sharedEvent && (
        <Card
          padding={10}
          onPress={() =>
            navigation.navigate('EventDetail', {eventId: sharedEvent.id})
          }>
          <Row gap={12}>
            <EventThumbnail event={sharedEvent} size={48} />
            <Stack flex={1} gap={2}>
              <Text variant="label" numberOfLines={2}>
                {formatEventTitleAndStart(sharedEvent)}
              </Text>
              {listIntentLines(sharedEvent, peer.displayName).map(
                ({intent, label}) => (
                  <IconLabel
                    key={intent}
                    icon={INTENT_DESCRIPTORS[intent].icon}
                    color={intent}>
                    {label}
                  </IconLabel>
                ),
              )}
            </Stack>
            <Icon name="chevron-right" color="textTertiary" />
          </Row>
        </Card>
      )}
    </Stack>
  );
}

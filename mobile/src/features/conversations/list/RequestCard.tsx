import type {Connection} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {isolateBidi} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {usePageItems} from '../../../services';
import {INTENT_DESCRIPTORS} from '../../../theme';
import {
  Avatar,
  Card,
  CountBadge,
  formatBadgeLabel,
  IconLabel,
  IntentTag,
  PersonName,
  PressableScale,
  Row,
  Stack,
  Text,
} from '../../../ui';
import {RequestActions} from '../components/RequestActions';
import {usePeerRecord} from '../MessagingProvider';
import {useConversationsQuery} from '../queries';

/** Takes the place of an opener that is missing or has not arrived. */
function getIntroduction({sharedEvent}: Connection) {
  return sharedEvent?.note
    ? `“${isolateBidi(sharedEvent.note)}”`
    : 'Would like to connect with you.';
}

export function RequestCard({request}: {request: Connection}) {
  const {id, userId, displayName, age, sharedEvent} = request;
  const navigation = useAppNavigation();
  const {lastMessage, unreadCount} = usePeerRecord(userId);
  const opener = lastMessage?.isOwn === false ? lastMessage.text : null;
  const isOpenerPending = usePageItems(useConversationsQuery().data).some(
    ({peer, hasPendingMessage}) => hasPendingMessage && peer.userId === userId,
  );
  const text = opener ?? getIntroduction(request);
  const labelParts = [
    formatBadgeLabel(`${displayName}, ${age}`, unreadCount),
    sharedEvent &&
      `${INTENT_DESCRIPTORS[sharedEvent.intent].label}, ${sharedEvent.title}`,
    text,
  ];
  return (
    <Card gap={12}>
      <PressableScale
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Conversation', {userId})}>
        <Stack gap={10}>
          <Row gap={12}>
            <Avatar user={request} size={48} />
            <Stack flex={1} gap={2}>
              <Row wrap justify="space-between" gap={4}>
                <PersonName
                  name={displayName}
                  age={age}
                  variant="headline"
                  numberOfLines={2}
                  style={styles.name}
                />
                {sharedEvent && <IntentTag intent={sharedEvent.intent} />}
              </Row>
              {sharedEvent && (
                <IconLabel icon="calendar-blank-outline" numberOfLines={1}>
                  {isolateBidi(sharedEvent.title)}
                </IconLabel>
              )}
            </Stack>
          </Row>
          <Row gap={8}>
            <Stack flex={1} gap={6}>
              <Text
                color={opener ? 'textPrimary' : 'textSecondary'}
                align="auto"
                numberOfLines={3}>
                {text}
              </Text>
              {isOpenerPending && !opener && (
                <IconLabel icon="lock-clock">
                  Their message arrives when you're both online
                </IconLabel>
              )}
            </Stack>
            <CountBadge count={unreadCount} />
          </Row>
        </Stack>
      </PressableScale>
      <RequestActions key={id} connectionId={id} displayName={displayName} />
    </Card>
  );
}

const styles = StyleSheet.create({name: {flexShrink: 1}});

import type {ConversationPreview} from '@samewhere/contract';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDayDivider, isolateBidi} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {Banner, LabeledDivider, MessageBubble} from '../../../ui';
import {LinkedText} from '../../chat/message/LinkedText';
import type {LocalMessage} from '../engine/records';
import {PlanCard} from '../plans/PlanCard';
import type {PlanSheetTarget} from '../plans/PlanSheet';
import {getCurrentLocalTime} from '../plans/planTimes';
import {MessageCaption} from './MessageCaption';
import type {TimelineRow} from './timelineRows';

export interface MessageHandlers {
  onOpenOptions(message: LocalMessage): void;
  onAcceptPlan(target: Required<PlanSheetTarget>): void;
  onCounterPlan(target: PlanSheetTarget): void;
}

type TimelineItemProps = TimelineRow &
  MessageHandlers & {conversation: ConversationPreview};

function KeyChangeNotice({peer}: Pick<ConversationPreview, 'peer'>) {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="neutral"
      icon="key-change"
      message={`Your safety number with ${isolateBidi(peer.displayName)} changed.`}
      action={{
        label: 'View',
        'aria-label': 'View safety number',
        onPress: () =>
          navigation.navigate('SafetyNumber', {userId: peer.userId}),
      }}
    />
  );
}

function MessageBody({
  message,
  ...item
}: TimelineItemProps & {message: LocalMessage}) {
  const {id, isOwn, text, plan} = message;
  if (plan && plan.action !== 'accept') {
    const target = {basePlan: plan, proposalId: id};
    return (
      <PlanCard
        plan={plan}
        isOwn={isOwn}
        status={item.proposalStatus}
        hasPassed={
          plan.localTime < getCurrentLocalTime(item.conversation.sharedEvent)
        }
        onAccept={() => item.onAcceptPlan(target)}
        onCounter={() => item.onCounterPlan(target)}
      />
    );
  }
  const openOptions = () => item.onOpenOptions(message);
  return (
    <MessageBubble
      isOwn={isOwn}
      status={item.status}
      groupPosition={item.startsGroup ? 'first' : 'middle'}
      role="article"
      hitSlop={5}
      aria-label={`${isOwn ? 'You' : item.conversation.peer.displayName}: ${text}`}
      onLongPress={openOptions}>
      <LinkedText
        text={text}
        isOnFill={isOwn && item.status === 'sent'}
        onLongPress={openOptions}
      />
    </MessageBubble>
  );
}

export const TimelineItem = memo((item: TimelineItemProps) => {
  const {
    entry,
    conversation: {peer},
  } = item;
  return (
    <View style={[styles.row, item.hasCaption && styles.groupEnd]}>
      {item.startsDay && (
        <LabeledDivider
          label={formatDayDivider(entry.createdAt)}
          style={styles.divider}
        />
      )}
      {entry.kind === 'key_change' ? (
        <KeyChangeNotice peer={peer} />
      ) : (
        <>
          <MessageBody {...item} message={entry} />
          {item.hasCaption && (
            <MessageCaption
              peerId={peer.userId}
              message={entry}
              status={item.status}
              failure={item.failure}
            />
          )}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingTop: 2},
  groupEnd: {paddingBottom: 6},
  divider: {marginVertical: 8},
});

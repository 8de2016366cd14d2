import type {PlanAction} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {isolateBidi} from '../../../formatting';
import {
  Button,
  Card,
  IconLabel,
  IconTile,
  MAX_BUBBLE_WIDTH,
  Row,
  Stack,
  Tag,
  Text,
} from '../../../ui';
import type {ProposalStatus} from '../engine/planState';
import {formatPlanTime} from './planContent';

const TAG_BY_STATUS = {
  awaiting_peer: {
    label: 'Waiting for an answer',
    icon: 'clock-outline',
    tone: 'warning',
  },
  awaiting_viewer: {
    label: 'This time has passed',
    icon: 'clock-alert-outline',
    tone: 'neutral',
  },
  accepted: {label: 'Accepted', icon: 'check', tone: 'success'},
  closed: {label: 'Earlier suggestion', icon: 'history', tone: 'neutral'},
} as const;

interface PlanCardProps {
  plan: PlanAction;
  isOwn: boolean;
  status: ProposalStatus;
  hasPassed: boolean;
  onAccept(): void;
  onCounter(): void;
}

/** A proposed time and meeting point. */
export function PlanCard({
  plan,
  isOwn,
  status,
  hasPassed,
  onAccept,
  onCounter,
}: PlanCardProps) {
  const canAnswer = status === 'awaiting_viewer';
  const tone = status === 'closed' ? 'neutral' : 'activity_partners';
  return (
    <Card gap={10} style={[styles.card, isOwn && styles.own]}>
      <Row gap={12}>
        <IconTile icon="calendar-clock" tone={tone} size={44} />
        <Stack flex={1} gap={2}>
          <Text variant="micro" color={tone}>
            {plan.action === 'counter' ? 'New suggestion' : 'Plan'}
          </Text>
          <Text variant="headline">{formatPlanTime(plan)}</Text>
        </Stack>
      </Row>
      <IconLabel icon="map-marker" variant="label" color="textPrimary">
        {isolateBidi(plan.meetingPoint)}
      </IconLabel>
      {plan.note ? (
        <Text variant="footnote" color="textSecondary" align="auto">
          {plan.note}
        </Text>
      ) : null}
      <Stack gap={8}>
        {canAnswer && !hasPassed ? (
          <Button label="Accept plan" icon="check" small onPress={onAccept} />
        ) : (
          <Row>
            <Tag {...TAG_BY_STATUS[status]} />
          </Row>
        )}
        {canAnswer && (
          <Button
            label="Suggest a change"
            variant="secondary"
            small
            onPress={onCounter}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {width: MAX_BUBBLE_WIDTH, maxWidth: '100%'},
  own: {alignSelf: 'flex-end'},
});

import type {Plan} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {createStyleHook} from '../../../theme';
import {Icon, Row, Stack, Text, TextLink} from '../../../ui';
import {formatPlanTime} from './planContent';

/** Keeps the agreed plan in view above the messages. */
export function AcceptedPlanBar({
  plan,
  onChange,
}: {
  plan: Plan;
  onChange(): void;
}) {
  const styles = useStyles();
  return (
    <Row gap={12} testID="accepted-plan" style={styles.bar}>
      <Icon name="calendar-check" size={22} color="activity_partners" />
      <Stack flex={1}>
        <Text variant="label">{`Your plan · ${formatPlanTime(plan)}`}</Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {isolateBidi(plan.meetingPoint)}
        </Text>
      </Stack>
      <TextLink
        label="Change"
        aria-label="Change the plan"
        color="activity_partners"
        onPress={onChange}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({tones}) => ({
  bar: {
    paddingHorizontal: 16,
    paddingVertical: 6,
    backgroundColor: tones.activity_partners.subtle,
  },
}));

import type {Intent, SharedEvent} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {INTENT_DESCRIPTORS} from '../../../theme';
import {Banner, Text} from '../../../ui';

const ADVICE_BY_INTENT: Record<
  Intent,
  {prefix: string; goal: string; advice: string}
> = {
  friends: {
    prefix: 'to',
    goal: 'make friends',
    advice: 'start with a question',
  },
  activity_partners: {
    prefix: 'an',
    goal: 'activity partner',
    advice: 'start with a plan',
  },
  group: {prefix: 'to', goal: 'join a group', advice: 'suggest teaming up'},
  explore: {
    prefix: 'to try',
    goal: 'something new',
    advice: 'offer to try it together',
  },
};

/** Says why the other person is going, and how to approach them. */
export function IntentAdvice({
  displayName,
  sharedEvent: {intent, viewerIntent},
}: {
  displayName: string;
  sharedEvent: SharedEvent;
}) {
  const {prefix, goal, advice} = ADVICE_BY_INTENT[intent];
  const subject =
    intent === viewerIntent
      ? 'You both want'
      : `${isolateBidi(displayName)} wants`;
  return (
    <Banner
      tone={intent}
      icon={INTENT_DESCRIPTORS[intent].icon}
      message={
        <>
          {`${subject} ${prefix} `}
          <Text weight="700">{goal}</Text>
          {`, so ${advice}.`}
        </>
      }
    />
  );
}

import {
  SLOW_MODE_SECONDS,
  type PostingRulesInput,
  type TribePostingRules,
} from '@samewhere/contract';
import {useState} from 'react';
import {View} from 'react-native';
import {formatCount, formatDuration} from '../../../formatting';
import {useRunWithRetry} from '../../../queryViews';
import {
  GroupedCard,
  ListRow,
  SectionHeader,
  SegmentedControl,
  Stack,
  SwitchRow,
} from '../../../ui';
import {useUpdatePostingRulesMutation} from '../queries';
import {BlockedWordsSheet} from './BlockedWordsSheet';

const SLOW_MODE_OPTIONS = SLOW_MODE_SECONDS.map(value => ({
  value,
  label: value === 0 ? 'Off' : formatDuration(value),
}));

export function PostingRulesSection({
  tribeId,
  rules,
}: {
  tribeId: string;
  rules: TribePostingRules;
}) {
  const mutation = useUpdatePostingRulesMutation(tribeId);
  const runWithRetry = useRunWithRetry();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {slowModeSeconds, isModeratorsOnly, blockedWords} = {
    ...rules,
    ...(mutation.isPending && mutation.variables),
  };

  const updateRules = (changes: PostingRulesInput) =>
    runWithRetry(() => mutation.mutateAsync(changes));

  return (
    <View>
      <SectionHeader title="Slow mode" hint="Wait between messages" />
      <Stack gap={12}>
        <SegmentedControl
          label="Slow mode"
          role="radiogroup"
          options={SLOW_MODE_OPTIONS}
          value={slowModeSeconds}
          onChange={seconds => updateRules({slowModeSeconds: seconds})}
        />
        <GroupedCard>
          <SwitchRow
            icon="bullhorn-outline"
            title="Only moderators can post"
            subtitle="For announcements, or a pause"
            value={isModeratorsOnly}
            onValueChange={value => updateRules({isModeratorsOnly: value})}
          />
          <ListRow
            icon="text-box-remove-outline"
            title="Blocked words"
            value={
              blockedWords.length > 0
                ? formatCount(blockedWords.length, 'word')
                : 'None'
            }
            hasChevron
            onPress={() => setIsSheetVisible(true)}
          />
        </GroupedCard>
      </Stack>
      <BlockedWordsSheet
        visible={isSheetVisible}
        tribeId={tribeId}
        words={blockedWords}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

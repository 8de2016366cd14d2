import {countCodePoints, PRIVATE_MESSAGE_LIMITS} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {
  OptionCard,
  RadioGroup,
  SectionHeader,
  Stack,
  TextField,
} from '../../../ui';
import type {OpenerDraft} from '../openers/useOpenerDraft';

const {maxTextLength} = PRIVATE_MESSAGE_LIMITS;

/** Three suggested first messages, and a field to edit the chosen one. */
export function OpenerPicker({draft}: {draft: OpenerDraft}) {
  const isTooLong = countCodePoints(draft.text) > maxTextLength;
  return (
    <Stack style={styles.picker}>
      <SectionHeader
        title="Pick an opener"
        action={{label: 'More ideas', onPress: draft.showMoreOpeners}}
      />
      <RadioGroup label="Openers" gap={8}>
        {draft.openers.map(opener => (
          <OptionCard
            key={opener}
            title={opener}
            selected={opener === draft.selectedOpener}
            onPress={() => draft.selectOpener(opener)}
          />
        ))}
      </RadioGroup>

      <SectionHeader title="Make it yours" />
      <TextField
        label="Your message"
        isLabelHidden
        multiline
        minLines={2}
        placeholder="Write your own"
        maxLength={isTooLong ? maxTextLength : undefined}
        value={draft.text}
        onChangeText={draft.setText}
      />
    </Stack>
  );
}

// The first SectionHeader has its own space above, which would add to the parent's gap.
const styles = StyleSheet.create({picker: {marginTop: -12}});

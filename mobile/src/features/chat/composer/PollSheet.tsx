import {CHAT_LIMITS} from '@samewhere/contract';
import {useSchemaForm} from '../../../forms';
import {
  BottomSheet,
  Button,
  FieldError,
  IconButton,
  TextField,
  type SheetProps,
} from '../../../ui';
import type {MessageContent} from '../sync/outboxEntry';
import {POLL_FIELD_MESSAGES, pollFormSchema} from './pollForm';

const EMPTY_POLL = {text: '', pollOptions: ['', '']};

interface PollSheetProps extends SheetProps {
  onSubmit(poll: MessageContent): void;
}

/** Closing the sheet keeps what was typed until the poll is sent. */
export function PollSheet({onSubmit, ...sheetProps}: PollSheetProps) {
  const form = useSchemaForm({
    schema: pollFormSchema,
    initialValues: EMPTY_POLL,
    messages: POLL_FIELD_MESSAGES,
    async onSubmit(poll) {
      onSubmit(poll);
      form.resetValues(EMPTY_POLL);
      sheetProps.onClose();
    },
  });
  const {pollOptions} = form.values;
  const setOptions = (options: string[]) =>
    form.setValue('pollOptions', options);

  return (
    <BottomSheet
      {...sheetProps}
      title="New poll"
      subtitle="Everyone picks one option. Votes are anonymous."
      footer={<Button label="Send poll" onPress={form.submitForm} />}>
      <TextField
        label="Question"
        placeholder="Where do we meet?"
        maxLength={CHAT_LIMITS.maxPollQuestionLength}
        {...form.getTextFieldProps('text')}
      />
      {pollOptions.map((option, index) => (
        <TextField
          key={index}
          label={`Option ${index + 1}`}
          maxLength={CHAT_LIMITS.maxPollOptionLength}
          value={option}
          onChangeText={text =>
            setOptions(
              pollOptions.map((item, itemIndex) =>
                itemIndex === index ? text : item,
              ),
            )
          }
          trailing={
            pollOptions.length > CHAT_LIMITS.minPollOptionCount && (
              <IconButton
                icon="close"
                variant="plain"
                label={`Remove option ${index + 1}`}
                onPress={() =>
                  setOptions(
                    pollOptions.filter(
                      (_item, itemIndex) => itemIndex !== index,
                    ),
                  )
                }
              />
            )
          }
        />
      ))}
      <FieldError message={form.getFieldError('pollOptions')} />
      {pollOptions.length < CHAT_LIMITS.maxPollOptionCount && (
        <Button
          small
          variant="tonal"
          icon="plus"
          label="Add an option"
          onPress={() => setOptions([...pollOptions, ''])}
        />
      )}
    </BottomSheet>
  );
}

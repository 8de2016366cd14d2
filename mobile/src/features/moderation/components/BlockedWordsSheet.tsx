import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {MutationErrorBanner} from '../../../queryViews';
import {
  BottomSheet,
  Button,
  FilterChip,
  Row,
  TextField,
  TextLink,
  type SheetProps,
} from '../../../ui';
import {addBlockedWords} from '../blockedWords';
import {useUpdatePostingRulesMutation} from '../queries';

/** Edits a tribe's blocked words. Each addition and removal is saved at once. */
export function BlockedWordsSheet({
  tribeId,
  words,
  ...sheetProps
}: SheetProps & {tribeId: string; words: string[]}) {
  const mutation = useUpdatePostingRulesMutation(tribeId);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [removedWord, setRemovedWord] = useState<string | null>(null);
  const shownWords =
    (mutation.isPending && mutation.variables.blockedWords) || words;

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function addWords(onSaved?: () => void) {
    const result = addBlockedWords(shownWords, text);
    if ('error' in result) {
      setError(result.error);
      return;
    }
    setRemovedWord(null);
    setText('');
    mutation.mutate(
      {blockedWords: result.words},
      {
        onSuccess: () => onSaved?.(),
        onError: () =>
          setText(laterText => [text, laterText].filter(Boolean).join(', ')),
      },
    );
  }

  function removeWord(word: string) {
    setRemovedWord(word);
    mutation.mutate({blockedWords: shownWords.filter(other => other !== word)});
  }

  const finishEditing = () =>
    text.trim() ? addWords(sheetProps.onClose) : sheetProps.onClose();

  return (
    <BottomSheet
      {...sheetProps}
      title="Blocked words"
      subtitle="A message with one of these waits for review. Members can't see the list."
      footer={
        <>
          <MutationErrorBanner
            error={mutation.error}
            onRetry={() => (removedWord ? removeWord(removedWord) : addWords())}
          />
          <Button
            label="Done"
            busy={mutation.isPending}
            onPress={finishEditing}
          />
        </>
      }>
      <TextField
        label="Word or phrase"
        hint="Separate several with commas"
        placeholder="Such as resale, promo code"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={() => addWords()}
        trailing={<TextLink label="Add" onPress={() => addWords()} />}
      />
      <Row wrap style={styles.words}>
        {shownWords.map(word => (
          <FilterChip
            key={word}
            role="button"
            icon="close"
            label={word}
            aria-label={`Unblock ${word}`}
            onPress={() => removeWord(word)}
          />
        ))}
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({words: {columnGap: 8}});

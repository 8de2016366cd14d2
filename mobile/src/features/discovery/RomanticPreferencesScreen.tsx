import type {RomanticPreferences} from '@samewhere/contract';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useDiscardGuard, useSchemaForm} from '../../forms';
import type {StackScreenProps} from '../../navigation/types';
import {
  MutationErrorBanner,
  QueryErrorState,
  useLastDefinedValue,
} from '../../queryViews';
import {ModeAccent, spacing} from '../../theme';
import {
  Banner,
  Button,
  FormScreen,
  NavigationBar,
  RowSkeleton,
  Screen,
  useToast,
} from '../../ui';
import {PreferencesFields} from './components/PreferencesFields';
import {
  createPreferencesFormValues,
  preferencesFormSchema,
} from './preferencesForm';
import {
  useRomanticPreferencesQuery,
  useSaveRomanticPreferencesMutation,
} from './queries';

const AGE_MESSAGE = 'Enter an age in years.';

interface PreferencesFormProps {
  header: ReactNode;
  preferences: RomanticPreferences;
}

function PreferencesForm({header, preferences}: PreferencesFormProps) {
  const {showToast} = useToast();
  const saveMutation = useSaveRomanticPreferencesMutation();
  const form = useSchemaForm({
    schema: preferencesFormSchema,
    initialValues: createPreferencesFormValues(preferences),
    messages: {minAge: AGE_MESSAGE, maxAge: AGE_MESSAGE},
    async onSubmit(values): Promise<void> {
      await saveMutation.mutateAsync(values);
      showToast('Preferences saved');
      leaveScreen();
    },
  });
  const {leaveScreen, discardSheet} = useDiscardGuard(form.isDirty);
  const footer = (
    <>
      <MutationErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button
        label="Save preferences"
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <FormScreen header={header} footer={footer}>
      <Banner
        icon="lock-outline"
        title="Never shown to anyone."
        message="In Romantic, two people see each other only if they fit each other's preferences."
      />
      <PreferencesFields
        form={form}
        genderLockedUntil={preferences.genderLockedUntil}
      />
      {discardSheet}
    </FormScreen>
  );
}

export function RomanticPreferencesScreen({
  navigation,
}: StackScreenProps<'RomanticPreferences'>) {
  const {data, error, refetch} = useRomanticPreferencesQuery();
  const preferences = useLastDefinedValue(data);
  const header = (
    <NavigationBar title="Romantic preferences" onBack={navigation.goBack} />
  );
  return (
    <ModeAccent mode="romantic">
      {preferences ? (
        <PreferencesForm header={header} preferences={preferences} />
      ) : (
        <Screen>
          {header}
          {error ? (
            <QueryErrorState error={error} onRetry={refetch} />
          ) : (
            <RowSkeleton count={4} style={styles.skeleton} />
          )}
        </Screen>
      )}
    </ModeAccent>
  );
}

const styles = StyleSheet.create({skeleton: {margin: spacing.screenGutter}});

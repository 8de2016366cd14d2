import {routes} from '@samewhere/contract';
import {useSchemaForm} from '../../forms';
import type {StackScreenProps} from '../../navigation/types';
import {
  Button,
  FormScreen,
  IconTile,
  NavigationBar,
  TextField,
  TitleBlock,
} from '../../ui';
import {SignInErrorBanner} from './components/SignInErrorBanner';
import {useRequestCodeMutation} from './queries';

export function EmailEntryScreen({navigation}: StackScreenProps<'EmailEntry'>) {
  const codeRequest = useRequestCodeMutation();
  const form = useSchemaForm({
    schema: routes.requestEmailCode.body,
    initialValues: {email: ''},
    messages: {email: 'Enter an address like name@example.com.'},
    async onSubmit({email}) {
      const {resendAfterSeconds} = await codeRequest.mutateAsync(email);
      navigation.navigate('CodeEntry', {email, resendAfterSeconds});
    },
  });

  return (
    <FormScreen
      header={<NavigationBar onBack={navigation.goBack} />}
      footer={
        <>
          <SignInErrorBanner
            error={form.submitError}
            onRetry={form.submitForm}
          />
          <Button
            label="Send me a code"
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      <IconTile icon="email-outline" tone="accent" size={48} />
      <TitleBlock
        title="What's your e-mail?"
        subtitle="We'll send a code to sign you in or create your account. Other people never see your address."
      />
      <TextField
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('email')}
      />
    </FormScreen>
  );
}

import {
  hasErrorCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@samewhere/contract';
import {addSeconds} from 'date-fns/addSeconds';
import {useState} from 'react';
import type {StackScreenProps} from '../../navigation/types';
import {getErrorMessage} from '../../services';
import {
  Button,
  CodeInput,
  FormScreen,
  IconTile,
  NavigationBar,
  Row,
  Text,
  TextLink,
  TitleBlock,
  useToast,
} from '../../ui';
import {ResendLink} from './components/ResendLink';
import {SignInErrorBanner} from './components/SignInErrorBanner';
import {useRequestCodeMutation, useVerifyCodeMutation} from './queries';

export function CodeEntryScreen({
  navigation,
  route,
}: StackScreenProps<'CodeEntry'>) {
  const {email} = route.params;
  const {showToast} = useToast();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(() =>
    addSeconds(Date.now(), route.params.resendAfterSeconds),
  );
  const verification = useVerifyCodeMutation(email);
  const codeRequest = useRequestCodeMutation();
  const isCodeRefused = hasErrorCode(
    verification.error,
    'code_incorrect',
    'code_expired',
  );

  function changeCode(nextCode: string) {
    setCode(nextCode);
    if (verification.isError) {
      verification.reset();
    }
  }

  function verifyCode(enteredCode = code) {
    if (!verification.isPending) {
      verification.mutate(enteredCode);
    }
  }

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess({resendAfterSeconds}) {
        setResendAt(addSeconds(Date.now(), resendAfterSeconds));
        changeCode('');
        showToast('New code sent');
      },
    });
  }

  return (
    <FormScreen
      header={<NavigationBar onBack={navigation.goBack} />}
      footer={
        <>
          <SignInErrorBanner
            error={isCodeRefused ? null : verification.error}
            onRetry={verifyCode}
          />
          <Button
            label={isCodeRefused ? 'Try again' : 'Sign in'}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            busy={verification.isPending}
            onPress={verifyCode}
          />
        </>
      }>
      <IconTile icon="email-fast-outline" tone="accent" size={48} />
      <TitleBlock
        title="Check your e-mail"
        subtitle={
          <>
            Enter the code we sent to{' '}
            <Text weight="700" color="textPrimary">
              {email}
            </Text>
            .{'\n'}It works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
          </>
        }
      />
      <CodeInput
        label="Sign-in code"
        autoFocus
        value={code}
        onChangeText={changeCode}
        onComplete={verifyCode}
        error={isCodeRefused ? getErrorMessage(verification.error) : undefined}
      />
      <Row wrap justify="space-between">
        <ResendLink
          availableAt={resendAt}
          busy={codeRequest.isPending}
          onPress={resendCode}
        />
        <TextLink label="Change e-mail" onPress={navigation.goBack} />
      </Row>
      <SignInErrorBanner error={codeRequest.error} onRetry={resendCode} />
    </FormScreen>
  );
}

import {ScrollView, StyleSheet} from 'react-native';
import type {StackScreenProps} from '../../navigation/types';
import {MutationErrorBanner} from '../../queryViews';
import {spacing} from '../../theme';
import {AppMark, Button, Row, Screen, Stack, Text} from '../../ui';
import {useServerInfoQuery} from '../settings/queries';
import {useHelpLinks} from '../settings/useHelpLinks';
import {AppleButton} from './components/AppleButton';
import {SessionEndBanner} from './components/SessionEndBanner';
import {SignInErrorBanner} from './components/SignInErrorBanner';
import {WelcomeIllustration} from './components/WelcomeIllustration';
import {useAppleSignInMutation, useIsAppleSignInAvailable} from './queries';

export function WelcomeScreen({navigation}: StackScreenProps<'Welcome'>) {
  const {openPage} = useHelpLinks();
  const serverInfoQuery = useServerInfoQuery();
  const isAppleSignInAvailable = useIsAppleSignInAvailable();
  const appleSignIn = useAppleSignInMutation();

  return (
    <Screen edges={['top', 'bottom']}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <Row gap={8}>
          <AppMark />
          <Text variant="title2">Samewhere</Text>
        </Row>
        <SessionEndBanner />
        <MutationErrorBanner
          error={serverInfoQuery.error}
          onRetry={() => void serverInfoQuery.refetch()}
        />
        <WelcomeIllustration />
        <Stack gap={8}>
          <Text role="heading" variant="title1">
            Meet the people going{' '}
            <Text color="accentText">where you're going.</Text>
          </Text>
          <Text color="textSecondary">
            Pick an event. Arrive knowing someone.
          </Text>
        </Stack>
        <Stack gap={10}>
          <SignInErrorBanner
            error={appleSignIn.error}
            onRetry={() => appleSignIn.mutate()}
          />
          <Button
            label="Continue with e-mail"
            icon="email-outline"
            onPress={() => navigation.navigate('EmailEntry')}
          />
          {isAppleSignInAvailable && (
            <AppleButton
              busy={appleSignIn.isPending}
              onPress={() => appleSignIn.mutate()}
            />
          )}
          <Text
            variant="caption"
            weight="500"
            color="textTertiary"
            align="center">
            For ages 18 and up. By continuing you accept{'\n'}the{' '}
            <Text
              role="link"
              onPress={() => openPage('terms')}
              style={styles.link}>
              Terms
            </Text>{' '}
            and{' '}
            <Text
              role="link"
              onPress={() => openPage('privacy')}
              style={styles.link}>
              Privacy Policy
            </Text>
            .
          </Text>
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: spacing.screenGutter,
    paddingVertical: 12,
  },
  link: {textDecorationLine: 'underline'},
});

import type {UserSummary} from '@samewhere/contract';
import {ScrollView, StyleSheet} from 'react-native';
import {isolateBidi} from '../../formatting';
import type {StackScreenProps} from '../../navigation/types';
import {QueryView} from '../../queryViews';
import {spacing} from '../../theme';
import {
  Banner,
  BottomBar,
  Button,
  Card,
  EmptyState,
  NavigationBar,
  Row,
  Screen,
  Spinner,
  Stack,
  Text,
  TitleBlock,
  useIsLargeFontScale,
} from '../../ui';
import {PairAvatars} from './components/PairAvatars';
import {usePeerRecord} from './MessagingProvider';
import {useConversationQuery} from './queries';
import {useLocalWrite} from './useLocalWrite';
import {useSafetyNumberQuery} from './useSafetyNumberQuery';
import {MISSING_KEY_TEXT} from './missingKeyText';

const BANNER_BY_KEY_TRUST = {
  pinned: {
    tone: 'accent',
    message:
      'The number changes when either of you reinstalls the app or moves to a new phone.',
  },
  changed: {
    tone: 'warning',
    title: 'This number has changed.',
    message: 'That usually means a new phone or a reinstall.',
  },
  verified: {
    tone: 'success',
    title: 'Verified.',
    message: "We'll tell you if this number changes.",
  },
} as const;

interface ComparisonProps {
  peer: UserSummary;
  publicKey: string;
  digitGroups: string[];
}

function SafetyNumberComparison({
  peer,
  publicKey,
  digitGroups,
}: ComparisonProps) {
  const {keyTrust} = usePeerRecord(peer.userId);
  const runWrite = useLocalWrite();
  const isLargeFontScale = useIsLargeFontScale();
  const isVerified = keyTrust === 'verified';
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack align="center" gap={12}>
          <PairAvatars person={peer} size={72} ringColor="background" />
          <TitleBlock
            variant="title2"
            align="center"
            title={`You and ${isolateBidi(peer.displayName)}`}
            subtitle="Compare this number in person or on a call. If it's the same on both phones, nobody else can read your messages."
          />
        </Stack>
        <Card padding={16} testID="safety-number">
          <Row wrap justify="center">
            {digitGroups.map((digits, index) => (
              <Text
                key={index}
                variant={isLargeFontScale ? 'headline' : 'title2'}
                weight="700"
                align="center"
                style={[
                  styles.digits,
                  isLargeFontScale && styles.enlargedDigits,
                ]}>
                {digits}
              </Text>
            ))}
          </Row>
        </Card>
        <Banner {...BANNER_BY_KEY_TRUST[keyTrust]} />
      </ScrollView>
      <BottomBar variant="plain">
        <Button
          label={isVerified ? 'Clear verification' : 'Mark as verified'}
          icon={isVerified ? undefined : 'shield-check'}
          variant={isVerified ? 'secondary' : 'primary'}
          onPress={() =>
            runWrite(engine =>
              engine.setKeyTrust(
                peer.userId,
                publicKey,
                isVerified ? 'pinned' : 'verified',
              ),
            )
          }
        />
      </BottomBar>
    </>
  );
}

export function SafetyNumberScreen({
  navigation,
  route,
}: StackScreenProps<'SafetyNumber'>) {
  const conversationQuery = useConversationQuery(route.params.userId);
  const numberQuery = useSafetyNumberQuery(route.params.userId);
  return (
    <Screen>
      <NavigationBar title="Safety number" onBack={navigation.goBack} />
      <QueryView query={conversationQuery} skeleton={<Spinner />}>
        {({peer}) => (
          <QueryView query={numberQuery} skeleton={<Spinner />}>
            {safetyNumber =>
              safetyNumber ? (
                <SafetyNumberComparison peer={peer} {...safetyNumber} />
              ) : (
                <EmptyState
                  icon="key-outline"
                  title="No safety number yet"
                  message={MISSING_KEY_TEXT}
                />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 20, padding: spacing.screenGutter},

  enlargedDigits: {minWidth: '50%'},
  digits: {
    minWidth: '33%',
    paddingVertical: 8,
    paddingHorizontal: 2,
    letterSpacing: 0.5,
    fontVariant: ['tabular-nums'],
  },
});

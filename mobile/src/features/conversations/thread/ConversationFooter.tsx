import {
  PRIVATE_MESSAGE_LIMITS,
  type ConversationPreview,
} from '@samewhere/contract';
import {memo} from 'react';
import {isolateBidi, stripBidiControls} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {
  Banner,
  BottomBar,
  Button,
  ButtonRow,
  Composer,
  IconButton,
  Stack,
  Text,
} from '../../../ui';
import {RequestActions} from '../components/RequestActions';
import {usePeerField, usePeerRecord} from '../MessagingProvider';
import {useLocalWrite} from '../useLocalWrite';
import type {MessageDraft} from './useMessageDraft';
import {MISSING_KEY_TEXT} from '../missingKeyText';

interface FooterPartProps {
  conversation: ConversationPreview;
}

function KeyChangePrompt({
  conversation: {peer},
  publicKey,
}: FooterPartProps & {publicKey: string}) {
  const {userId, displayName} = peer;
  const navigation = useAppNavigation();
  const runWrite = useLocalWrite();
  const hasQueuedMessages = usePeerRecord(userId).outbox.some(
    ({failure}) => !failure,
  );
  return (
    <BottomBar>
      <Banner
        tone="warning"
        icon="shield-alert-outline"
        title={`${isolateBidi(displayName)} has a new security key.`}
        message="That usually means a new phone or a reinstall. To be sure it's them, compare safety numbers."
      />
      <ButtonRow>
        <Button
          label="Compare"
          variant="secondary"
          small
          onPress={() => navigation.navigate('SafetyNumber', {userId})}
        />
        <Button
          label={hasQueuedMessages ? 'Send anyway' : 'Continue'}
          small
          onPress={() =>
            runWrite(engine => engine.setKeyTrust(userId, publicKey, 'pinned'))
          }
        />
      </ButtonRow>
    </BottomBar>
  );
}

function ConnectionPrompt({
  conversation: {peer, connection, hasPendingMessage},
}: FooterPartProps) {
  const navigation = useAppNavigation();
  const name = isolateBidi(peer.displayName);
  return (
    <>
      {hasPendingMessage && (
        <Banner
          icon="lock-clock"
          title={`${name} has a message for you.`}
          message="It arrives when you both have the app open."
        />
      )}
      {!connection && peer.publicKey !== null && (
        <Text
          variant="caption"
          color="textTertiary"
          align="center">{`Your first message reaches ${name} as a request.`}</Text>
      )}
      {connection?.state === 'incoming_request' && (
        <Stack gap={8}>
          <Text variant="caption" color="textTertiary" align="center">
            Replying accepts. If you decline, they aren't told.
          </Text>
          <RequestActions
            connectionId={connection.id}
            displayName={peer.displayName}
            onDeclined={navigation.goBack}
          />
        </Stack>
      )}
    </>
  );
}

/** Memoized, so that typing does not render it. */
const PlanButton = memo(function PlanButtonContent(props: {onPress(): void}) {
  return <IconButton {...props} icon="calendar-plus" label="Propose a plan" />;
});

/** The composer, or the reason why the user cannot write yet. */
export function ConversationFooter({
  conversation,
  draft,
  onProposePlan,
}: FooterPartProps & {draft: MessageDraft; onProposePlan(): void}) {
  const {userId, displayName, publicKey} = conversation.peer;
  const keyTrust = usePeerField(userId, 'keyTrust');
  const pinnedKey = usePeerField(userId, 'pinnedKey');
  if (publicKey === null) {
    return (
      <BottomBar>
        <ConnectionPrompt conversation={conversation} />
        <Banner tone="warning" icon="key-outline" message={MISSING_KEY_TEXT} />
      </BottomBar>
    );
  }
  if (keyTrust === 'changed' && pinnedKey) {
    return (
      <KeyChangePrompt conversation={conversation} publicKey={pinnedKey} />
    );
  }
  return (
    <Composer
      placeholder={`Message ${stripBidiControls(displayName)}`}
      maxLength={PRIVATE_MESSAGE_LIMITS.maxTextLength}
      value={draft.text}
      onChangeText={draft.setText}
      onSend={draft.sendText}
      header={<ConnectionPrompt conversation={conversation} />}
      leading={<PlanButton onPress={onProposePlan} />}
    />
  );
}

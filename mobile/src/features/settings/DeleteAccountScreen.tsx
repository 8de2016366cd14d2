import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {StackScreenProps} from '../../navigation/types';
import {MutationErrorBanner} from '../../queryViews';
import {useSessionManager} from '../../services';
import {
  Button,
  ConfirmSheet,
  FormScreen,
  GroupedCard,
  ListRow,
  NavigationBar,
  SwitchRow,
  Text,
  TitleBlock,
  useDeferredSheetAction,
} from '../../ui';

const CONSEQUENCES = [
  {
    icon: 'account-remove-outline',
    title: 'Your profile is erased',
    subtitle: 'With your photos, video and preferences',
  },
  {
    icon: 'chat-remove-outline',
    title: 'Your conversations end',
    subtitle: 'Connections and the private messages on this phone are erased',
  },
  {
    icon: 'calendar-remove-outline',
    title: 'You leave every event',
    subtitle: 'Upcoming events you host are cancelled',
  },
  {
    icon: 'account-group-outline',
    title: 'You leave every tribe',
    subtitle: 'Tribes you own pass to another member',
  },
] as const;

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>) {
  const sessionManager = useSessionManager();
  const [eraseMessages, setEraseMessages] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => sessionManager.deleteAccount({eraseMessages}),
  });
  const closeSheet = () => setIsConfirming(false);
  // Deleting unmounts the screen, which must not happen under an open modal.
  const {closeAndRun, handleClosed} = useDeferredSheetAction({
    onClose: closeSheet,
  });

  return (
    <FormScreen
      header={
        <NavigationBar title="Delete account" onBack={navigation.goBack} />
      }
      footer={
        <>
          <MutationErrorBanner
            error={deletion.error}
            onRetry={deletion.mutate}
          />
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label="Delete my account"
            busy={deletion.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      <TitleBlock
        variant="title2"
        title="This can't be undone"
        subtitle="Here's what happens, straight away."
      />
      <GroupedCard>
        {CONSEQUENCES.map(consequence => (
          <ListRow key={consequence.title} {...consequence} />
        ))}
      </GroupedCard>
      <GroupedCard>
        <SwitchRow
          title="Also erase my tribe messages"
          subtitle={'Or they stay, under "Deleted user"'}
          value={eraseMessages}
          onValueChange={setEraseMessages}
        />
      </GroupedCard>
      <Text variant="footnote" color="textTertiary">
        We keep reports and moderation records. Signing up again doesn't lift a
        suspension, a tribe ban or someone else's block: for those, we keep a
        scrambled form of your sign-in.
      </Text>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title="Delete your account?"
        message="There's no way to get it back."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        onConfirm={() => closeAndRun(deletion.mutate)}
        onClose={closeSheet}
        onClosed={handleClosed}
      />
    </FormScreen>
  );
}

import {hasErrorCode} from '@samewhere/contract';
import {useMutation} from '@tanstack/react-query';
import {MutationErrorBanner} from '../../queryViews';
import {useSessionManager, useSessionState} from '../../services';
import {
  Banner,
  Button,
  Card,
  FormScreen,
  GroupedCard,
  IconTile,
  NavigationBar,
  Text,
  TitleBlock,
} from '../../ui';
import {AccountActions} from '../settings/components/AccountActions';
import {SupportRow, TermsRow} from '../settings/components/HelpRows';

export function SuspendedScreen() {
  const sessionManager = useSessionManager();
  const reason = useSessionState().refusal?.details.reason;
  const recheck = useMutation({
    mutationFn: () => sessionManager.recheckSuspension(),
  });

  return (
    <FormScreen
      header={<NavigationBar />}
      footer={
        <>
          {hasErrorCode(recheck.error, 'suspended') ? (
            <Banner tone="warning" message="Your account is still suspended." />
          ) : (
            <MutationErrorBanner
              error={recheck.error}
              onRetry={recheck.mutate}
            />
          )}
          <Button
            label="Check again"
            busy={recheck.isPending}
            onPress={recheck.mutate}
          />
        </>
      }>
      <IconTile icon="account-lock-outline" tone="warning" size={48} />
      <TitleBlock
        title="Your account is suspended"
        subtitle="You can't join events or send messages, and other people can't see you. If this looks like a mistake, write to us."
      />
      {reason ? (
        <Card gap={4}>
          <Text variant="overline" color="textTertiary">
            Reason
          </Text>
          <Text align="auto">{reason}</Text>
        </Card>
      ) : null}
      <GroupedCard>
        <SupportRow />
        <TermsRow />
      </GroupedCard>
      <AccountActions />
    </FormScreen>
  );
}

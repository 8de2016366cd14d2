import {hasErrorCode, type TribePreview} from '@samewhere/contract';
import type {StackScreenProps} from '../../navigation/types';
import {
  getDisplayableData,
  MutationErrorBanner,
  QueryView,
} from '../../queryViews';
import {
  Button,
  CardSkeleton,
  EmptyState,
  FormScreen,
  NavigationBar,
  Text,
} from '../../ui';
import {TribeIntroduction} from './components/TribeIntroduction';
import {useJoinTribeMutation, useTribeInviteQuery} from './queries';

export function TribeInviteScreen({
  navigation,
  route,
}: StackScreenProps<'TribeInvite'>) {
  const {inviteCode} = route.params;
  const query = useTribeInviteQuery(inviteCode);
  const tribe = getDisplayableData(query);
  const mutation = useJoinTribeMutation();

  function enterTribe({id: tribeId, role}: TribePreview) {
    const openChat = () => navigation.replace('TribeChat', {tribeId});
    if (role) {
      openChat();
    } else {
      mutation.mutate({tribeId, inviteCode}, {onSuccess: openChat});
    }
  }

  const footer = tribe && (
    <>
      <MutationErrorBanner
        error={mutation.error}
        onRetry={() => enterTribe(tribe)}
      />
      <Text variant="footnote" color="textTertiary" align="center">
        {tribe.role
          ? "You're a member of this tribe."
          : 'Members can see your profile once you join.'}
      </Text>
      <Button
        label={tribe.role ? 'Open chat' : 'Join tribe'}
        busy={mutation.isPending}
        onPress={() => enterTribe(tribe)}
      />
    </>
  );
  return (
    <FormScreen
      header={
        <NavigationBar
          title="Tribe invite"
          backIcon="close"
          onBack={navigation.goBack}
        />
      }
      footer={footer}>
      {hasErrorCode(query.error, 'invite_invalid', 'validation_failed') ? (
        <EmptyState
          icon="link-variant-off"
          tone="neutral"
          title="This invite link no longer works"
          message="It may have been reset, or the tribe may have closed. Ask for a new one."
          action={{
            label: 'Discover tribes',
            onPress: () => navigation.replace('DiscoverTribes'),
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<CardSkeleton count={1} />}>
          {data => <TribeIntroduction tribe={data} />}
        </QueryView>
      )}
    </FormScreen>
  );
}

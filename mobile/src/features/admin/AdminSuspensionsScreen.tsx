import type {Suspension} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {
  DELETED_USER_NAME,
  formatRelativeTime,
  isolateBidi,
  stripBidiControls,
} from '../../formatting';
import type {StackScreenProps} from '../../navigation/types';
import {MutationSheet, OfflineBanner, PagedList} from '../../queryViews';
import {usePageItems} from '../../services';
import {spacing} from '../../theme';
import {
  CardSkeleton,
  EmptyState,
  NavigationBar,
  ReviewCard,
  Screen,
  useSheetTarget,
} from '../../ui';
import {useSuspensionsQuery} from './queries';
import {useAdminDecision} from './useAdminDecision';

function describeLift({user}: Suspension) {
  return user
    ? `${isolateBidi(user.displayName)} can use Samewhere again and reappears at events and in tribes. Tribes that passed to someone else stay with them.`
    : 'This person can sign up again with the same e-mail address or Apple ID.';
}

export function AdminSuspensionsScreen({
  navigation,
}: StackScreenProps<'AdminSuspensions'>) {
  const query = useSuspensionsQuery();
  const suspensions = usePageItems(query.data);
  const {submitDecision} = useAdminDecision();
  const {target, sheetProps, openSheet} = useSheetTarget<Suspension>();

  function renderCard({item: suspension}: {item: Suspension}) {
    const {user, userId, reason, suspendedAt} = suspension;
    return (
      <ReviewCard
        author={user}
        title={stripBidiControls(user?.displayName ?? DELETED_USER_NAME)}
        subtitle={`Started ${formatRelativeTime(suspendedAt)}`}
        reason={{label: 'Suspended', icon: 'account-cancel'}}
        quote={reason}
        actions={[
          {
            label: 'Lift suspension',
            variant: 'tonal',
            onPress: () => openSheet(suspension),
          },
        ]}
        onPressAuthor={
          user ? () => navigation.navigate('Profile', {userId}) : undefined
        }
        style={styles.spaced}
      />
    );
  }

  const liftSuspension = ({userId}: Suspension) =>
    submitDecision({
      key: userId,
      sendRequest: apiClient => apiClient.liftSuspension({params: {userId}}),
      successMessage: 'Suspension lifted',
    });

  return (
    <Screen>
      <NavigationBar title="Suspended accounts" onBack={navigation.goBack} />
      <PagedList
        query={query}
        rows={suspensions}
        keyExtractor={suspension => suspension.userId}
        renderItem={renderCard}
        ListHeaderComponent={
          <OfflineBanner query={query} style={styles.spaced} />
        }
        skeleton={<CardSkeleton />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            tone="success"
            title="Nobody is suspended"
            message="Accounts that you suspend from the review queues are listed here."
          />
        }
      />
      {target && (
        <MutationSheet
          cancelLabel="Not now"
          {...sheetProps}
          title="Lift this suspension?"
          message={describeLift(target)}
          confirmLabel="Lift suspension"
          onConfirm={() => liftSuspension(target)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: {marginVertical: spacing.cardGap / 2},
});

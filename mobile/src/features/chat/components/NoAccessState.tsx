import {ApiError, type Tribe} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {getErrorMessage} from '../../../services';
import {Banner, BottomBar, EmptyState, Stack} from '../../../ui';

interface NoAccessStateProps {
  tribe: Tribe | undefined;
  error: unknown;
}

/** Replaces the conversation for someone who is not, or is no longer, a member. */
export function NoAccessState({tribe, error}: NoAccessStateProps) {
  const navigation = useAppNavigation();
  const ban =
    error instanceof ApiError && error.code === 'banned' ? error : null;
  return (
    <>
      <Stack flex={1} justify="center">
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title="You're not in this tribe"
          message="Only members can read its chat."
          action={
            tribe?.canJoin
              ? {
                  label: 'See the tribe',
                  onPress: () =>
                    navigation.replace('TribeDetail', {tribeId: tribe.id}),
                }
              : {
                  label: 'Back to your tribes',
                  onPress: () => navigation.popTo('Tabs', {screen: 'Tribes'}),
                }
          }
        />
      </Stack>
      {ban && (
        <BottomBar>
          <Banner
            tone="danger"
            icon="account-cancel-outline"
            title={getErrorMessage(ban)}
            message={
              ban.details.reason && `Reason: ${isolateBidi(ban.details.reason)}`
            }
          />
        </BottomBar>
      )}
    </>
  );
}

import {ApiError, type Tribe} from '@samewhere/contract';
import {ScrollView, StyleSheet} from 'react-native';
import {isolateBidi} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {getErrorMessage} from '../../../services';
import {EmptyState, type EmptyStateProps} from '../../../ui';

interface NoAccessStateProps {
  tribe: Tribe | undefined;
  error: unknown;
}

const NON_MEMBER_STATE: EmptyStateProps = {
  icon: 'lock-outline',
  tone: 'neutral',
  title: "You're not in this tribe",
  message: 'Only members can read its chat.',
};

function describeBan(ban: ApiError): EmptyStateProps {
  const {reason} = ban.details;
  return {
    ...NON_MEMBER_STATE,
    icon: 'account-cancel-outline',
    message:
      getErrorMessage(ban) + (reason ? `\nReason: ${isolateBidi(reason)}` : ''),
  };
}

/** Replaces the conversation for someone who is not, or is no longer, a member. */
export function NoAccessState({tribe, error}: NoAccessStateProps) {
  const navigation = useAppNavigation();
  const ban =
    error instanceof ApiError && error.code === 'banned' ? error : null;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        {...(ban ? describeBan(ban) : NON_MEMBER_STATE)}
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});

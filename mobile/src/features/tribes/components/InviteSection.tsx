import type {Tribe} from '@samewhere/contract';
import {useState} from 'react';
import {View} from 'react-native';
import {MutationSheet} from '../../../queryViews';
import {GroupedCard, ListRow} from '../../../ui';
import {useResetInviteMutation} from '../queries';
import {useShareInvite} from '../useShareInvite';

export function InviteSection({tribe}: {tribe: Tribe}) {
  const shareInvite = useShareInvite();
  const resetMutation = useResetInviteMutation(tribe.id);
  const [isResetVisible, setIsResetVisible] = useState(false);

  return (
    <View>
      <GroupedCard>
        <ListRow
          icon="share-variant"
          tone="accent"
          title="Share invite link"
          subtitle="Anyone with the link can join"
          onPress={() => shareInvite(tribe)}
        />
        {tribe.canModerate && (
          <ListRow
            icon="link-variant-off"
            title="Reset invite link"
            onPress={() => setIsResetVisible(true)}
          />
        )}
      </GroupedCard>
      <MutationSheet
        visible={isResetVisible}
        title="Reset the invite link?"
        message="Links you've already shared will stop working. Current members stay in the tribe."
        confirmLabel="Reset link"
        successMessage="New invite link ready"
        onConfirm={resetMutation.mutateAsync}
        onClose={() => setIsResetVisible(false)}
      />
    </View>
  );
}

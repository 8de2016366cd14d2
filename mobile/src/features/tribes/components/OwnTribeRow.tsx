import type {TribeListItem} from '@samewhere/contract';
import {formatListTimestamp} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {useAccountSession} from '../../../services';
import {ConversationRow} from '../../../ui';
import {formatLastMessage, getTribeContext} from '../tribeText';
import {TribeImage} from './TribeImage';

export function OwnTribeRow({tribe}: {tribe: TribeListItem}) {
  const navigation = useAppNavigation();
  const {userId} = useAccountSession();
  return (
    <ConversationRow
      leading={<TribeImage tribe={tribe} />}
      title={tribe.name}
      preview={formatLastMessage(tribe, userId)}
      timestamp={
        tribe.lastMessage
          ? formatListTimestamp(tribe.lastMessage.createdAt)
          : undefined
      }
      unreadCount={tribe.unreadCount}
      isMuted={tribe.muted}
      context={getTribeContext(tribe)}
      onPress={() => navigation.navigate('TribeChat', {tribeId: tribe.id})}
    />
  );
}

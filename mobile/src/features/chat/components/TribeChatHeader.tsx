import type {Tribe} from '@samewhere/contract';
import {formatCount} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {ChatHeader, IconButton} from '../../../ui';
import {TribeImage} from '../../tribes/components/TribeImage';

interface TribeChatHeaderProps {
  tribe: Tribe | undefined;
  hasAccess: boolean;
}

export function TribeChatHeader({tribe, hasAccess}: TribeChatHeaderProps) {
  const navigation = useAppNavigation();
  const headerProps = {
    title: tribe?.name ?? 'Tribe',
    leading: tribe && <TribeImage tribe={tribe} size={40} />,
    onBack: () => navigation.goBack(),
  };
  if (!tribe || !hasAccess) {
    return <ChatHeader {...headerProps} />;
  }

  const params = {tribeId: tribe.id};
  const openDetails = () => navigation.navigate('TribeDetail', params);
  return (
    <ChatHeader
      {...headerProps}
      subtitle={
        formatCount(tribe.memberCount, 'member') +
        (tribe.muted ? ' · Muted' : '')
      }
      onPressTitle={openDetails}
      trailing={
        tribe.canModerate && tribe.kind !== 'group' ? (
          <IconButton
            icon="shield-star-outline"
            label="Moderation"
            badgeCount={tribe.reviewCount}
            badgeDescription="to review"
            onPress={() => navigation.navigate('TribeModeration', params)}
          />
        ) : (
          <IconButton
            icon="information-outline"
            label="Tribe details"
            onPress={openDetails}
          />
        )
      }
    />
  );
}

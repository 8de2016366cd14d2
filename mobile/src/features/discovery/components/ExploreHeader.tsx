import {memo} from 'react';
import {IconButton, ScreenHeader} from '../../../ui';
import {NotificationBell} from '../../notifications/components/NotificationBell';
import {formatPeopleCount} from '../cardText';

interface ExploreHeaderProps {
  peopleCount: number | undefined;
  onOpenFilters(): void;
}

function ExploreHeaderView({peopleCount, onOpenFilters}: ExploreHeaderProps) {
  return (
    <ScreenHeader
      title="Explore"
      overline={formatPeopleCount(peopleCount)}
      trailing={
        <>
          <IconButton
            icon="tune-variant"
            label="Filters"
            onPress={onOpenFilters}
          />
          <NotificationBell />
        </>
      }
    />
  );
}

export const ExploreHeader = memo(ExploreHeaderView);

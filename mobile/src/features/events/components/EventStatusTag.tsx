import type {EventListItem} from '@samewhere/contract';
import {formatCount} from '../../../formatting';
import {Tag, type TagProps} from '../../../ui';
import {
  getEventState,
  getScarceSpotCount,
  type EventState,
} from '../eventState';

export interface EventStatusTagProps {
  event: EventListItem;
  /** `hosting` shows the review status of an approved event instead of its attendance. */
  variant: 'card' | 'detail' | 'hosting';
}

const TAG_BY_STATE: Partial<Record<EventState, TagProps>> = {
  pending: {label: 'Pending review', icon: 'clock-outline', tone: 'warning'},
  rejected: {label: 'Rejected', icon: 'alert-circle-outline', tone: 'danger'},
  cancelled: {label: 'Cancelled', icon: 'cancel', tone: 'danger'},
  ended: {label: 'Ended'},
};

const TAG_BY_EDIT_STATUS = {
  none: {label: 'Approved', icon: 'check', tone: 'success'},
  pending: {label: 'Edit in review', icon: 'clock-outline', tone: 'warning'},
  rejected: {
    label: 'Edit rejected',
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
} satisfies Record<string, TagProps>;

function getLiveEventTag({
  event,
  variant,
}: EventStatusTagProps): TagProps | null {
  if (variant === 'hosting') {
    return TAG_BY_EDIT_STATUS[event.edit?.status ?? 'none'];
  }
  if (event.viewerAttendance) {
    return {label: 'Going', icon: 'check', tone: 'success'};
  }
  const spotCount = getScarceSpotCount(event);
  if (spotCount === null) {
    return null;
  }
  return spotCount === 0
    ? {label: 'Event full'}
    : {
        label: `${variant === 'detail' ? formatCount(spotCount, 'spot') : spotCount} left`,
        tone: 'warning',
      };
}

export function EventStatusTag(props: EventStatusTagProps) {
  const tag =
    TAG_BY_STATE[getEventState(props.event)] ?? getLiveEventTag(props);
  return tag && <Tag {...tag} />;
}

import {GROUP_LIMITS, type EventSummary} from '@samewhere/contract';
import {View} from 'react-native';
import {formatCount} from '../../../formatting';
import {createStyleHook} from '../../../theme';
import {Avatar, EventThumbnail, Icon, Text, type AvatarUser} from '../../../ui';

const RADIUS = 88;
const AVATAR_SIZE = 60;
const SLOT_SIZE = 70;
const DIAMETER = 2 * RADIUS + SLOT_SIZE;
// Degrees clockwise from the top, in the order in which slots fill, so that the ring stays balanced.
const SLOT_ANGLES = [0, 60, 300, 120, 240, 180].slice(0, GROUP_LIMITS.maxSize);

interface GroupRingProps {
  event: EventSummary;
  /** The viewer first. `null` is a person who is waiting too and is not named yet. */
  members: readonly (AvatarUser | null)[];
  /** Labels the last vacancy. */
  openSpotCount?: number;
}

function getSlotPosition(degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return {
    left: RADIUS * (1 + Math.sin(radians)),
    top: RADIUS * (1 - Math.cos(radians)),
  };
}

/** A decorative ring of members and vacancies around the event. */
export function GroupRing({event, members, openSpotCount}: GroupRingProps) {
  const styles = useStyles();

  function renderSlot(index: number) {
    const member = members[index];
    if (member !== undefined) {
      return (
        <View style={[styles.member, index === 0 && styles.viewer]}>
          <Avatar user={member} size={AVATAR_SIZE} />
        </View>
      );
    }
    return (
      <View style={[styles.centered, styles.vacancy]}>
        {openSpotCount && index === SLOT_ANGLES.length - 1 ? (
          <Text
            variant="caption"
            color="textTertiary"
            align="center"
            allowFontScaling={false}>
            {`${formatCount(openSpotCount, 'spot')}\nopen`}
          </Text>
        ) : (
          <Icon name="account-outline" size={24} color="textTertiary" />
        )}
      </View>
    );
  }

  return (
    <View aria-hidden style={[styles.centered, styles.frame]}>
      <View style={[styles.centered, styles.disc]}>
        <EventThumbnail event={event} />
      </View>
      {SLOT_ANGLES.map((degrees, index) => (
        <View
          key={degrees}
          style={[styles.centered, styles.slot, getSlotPosition(degrees)]}>
          {renderSlot(index)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors, tones, radii}) => ({
  centered: {alignItems: 'center', justifyContent: 'center'},
  frame: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    marginBottom: (AVATAR_SIZE - SLOT_SIZE) / 2,
  },
  disc: {
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tones.group.subtle,
  },
  slot: {position: 'absolute', width: SLOT_SIZE, height: SLOT_SIZE},
  member: {
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  viewer: {borderWidth: 2, borderColor: tones.group.text},
  vacancy: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderControl,
    backgroundColor: colors.background,
  },
}));

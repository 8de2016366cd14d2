import {useState} from 'react';
import {Image, View, type LayoutChangeEvent} from 'react-native';
import {createStyleHook, INTENT_DESCRIPTORS, useTheme} from '../../../theme';
import {Icon, Row, Stack, Text} from '../../../ui';
import activityPartnersPortrait from '../assets/activityPartnersPortrait.jpg';
import eventCover from '../assets/eventCover.jpg';
import explorePortrait from '../assets/explorePortrait.jpg';
import friendsPortrait from '../assets/friendsPortrait.jpg';
import groupPortrait from '../assets/groupPortrait.jpg';

// The picture is laid out at this size and scaled as a whole, so its text ignores the font scale.
const CANVAS_SIZE = 360;
const MAX_SCALE = 1.15;

const PEOPLE = [
  {
    intent: 'friends',
    source: friendsPortrait,
    size: 80,
    position: {left: 0, top: 6},
  },
  {
    intent: 'group',
    source: groupPortrait,
    size: 68,
    position: {right: 0, top: 20},
  },
  {
    intent: 'activity_partners',
    source: activityPartnersPortrait,
    size: 68,
    position: {left: 0, bottom: 0},
  },
  {
    intent: 'explore',
    source: explorePortrait,
    size: 80,
    position: {right: 0, bottom: 14},
  },
] as const;

function PersonBadge({
  intent,
  source,
  size,
  position,
}: (typeof PEOPLE)[number]) {
  const styles = useStyles();
  const {subtle} = useTheme().tones[intent];
  const {icon, label} = INTENT_DESCRIPTORS[intent];
  return (
    <View style={[styles.person, position]}>
      <Image
        source={source}
        style={[styles.portrait, {width: size, height: size}]}
      />
      <Row gap={4} style={[styles.tag, {backgroundColor: subtle}]}>
        <Icon name={icon} size={14} color={intent} />
        <Text
          variant="caption"
          weight="700"
          color={intent}
          allowFontScaling={false}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

/** One event and four reasons to go. Fills the free height; decorative. */
export function WelcomeIllustration() {
  const styles = useStyles();
  const [scale, setScale] = useState(0);

  function fitCanvas({nativeEvent: {layout}}: LayoutChangeEvent) {
    setScale(
      Math.min(MAX_SCALE, Math.min(layout.width, layout.height) / CANVAS_SIZE),
    );
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.frame}>
      <View style={[styles.canvas, {transform: [{scale}]}]}>
        <View style={styles.circle} />
        <View style={styles.card}>
          <Image source={eventCover} style={styles.cover} />
          <Stack gap={2} style={styles.caption}>
            <Text variant="label" weight="800" allowFontScaling={false}>
              Rooftop Jazz at Dusk
            </Text>
            <Text
              variant="caption"
              weight="500"
              color="textSecondary"
              allowFontScaling={false}>
              Tonight · 48 going
            </Text>
          </Stack>
        </View>
        {PEOPLE.map(person => (
          <PersonBadge key={person.intent} {...person} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  frame: {
    flex: 1,
    minHeight: 130,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  canvas: {
    position: 'absolute',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    position: 'absolute',
    width: 330,
    height: 330,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.backgroundElevated,
  },
  card: {
    top: -8,
    width: 204,
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    transform: [{rotate: '-4deg'}],
  },
  cover: {width: '100%', height: 134},
  caption: {padding: 12},
  person: {position: 'absolute', alignItems: 'center'},
  portrait: {
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.background,
  },
  tag: {
    height: 32,
    marginTop: -12,
    paddingHorizontal: 9,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.background,
  },
}));

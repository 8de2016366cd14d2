import type {SharedEvent} from '@samewhere/contract';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {appendDetail, formatEventStart, getEventPhase} from '../../formatting';
import {createStyleHook} from '../../theme';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {IntentTag} from '../labels/IntentTag';
import {Card} from '../lists/Card';
import {Divider} from '../primitives/Divider';
import {Icon} from '../primitives/Icon';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';
import {EventThumbnail} from './EventThumbnail';

// The narrowest screen, in points at font scale 1, on which two of the longest tags fit side by side.
const MIN_SIDE_BY_SIDE_WIDTH = 390;

interface SharedEventPanelProps {
  event: SharedEvent;
  /** The other person's name. */
  displayName: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The event that two people share, with the reason each is going. */
export function SharedEventPanel({
  event,
  displayName,
  onPress,
  style,
}: SharedEventPanelProps) {
  const styles = useStyles();
  const isStacked = useIsNarrowLayout(MIN_SIDE_BY_SIDE_WIDTH);
  const isSameIntent = event.viewerIntent === event.intent;
  const attendance =
    getEventPhase(event) === 'ended' ? 'You both went' : "You're both going";
  return (
    <Card padding={10} gap={8} onPress={onPress} style={[styles.panel, style]}>
      <Row gap={10}>
        <EventThumbnail event={event} size={40} />
        <Stack flex={1} gap={2}>
          <Text variant="label" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" weight="500" color="textSecondary">
            {appendDetail(attendance, formatEventStart(event))}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <View style={isStacked ? styles.stackedPair : styles.pair}>
        <View style={isStacked ? styles.stackedPerson : styles.viewer}>
          <Text variant="micro" color="textTertiary">
            You
          </Text>
          <IntentTag intent={event.viewerIntent} />
        </View>
        {!isStacked && (
          <Icon
            name={isSameIntent ? 'equal' : 'plus'}
            size={18}
            color={isSameIntent ? event.intent : 'textTertiary'}
            style={styles.operator}
          />
        )}
        <View style={isStacked ? styles.stackedPerson : styles.otherPerson}>
          <Text
            variant="micro"
            color="textTertiary"
            numberOfLines={1}
            style={styles.name}>
            {displayName}
          </Text>
          <IntentTag intent={event.intent} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  panel: {backgroundColor: colors.backgroundElevated},
  pair: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  viewer: {alignItems: 'flex-start', gap: 4},
  otherPerson: {alignItems: 'flex-end', gap: 4},
  operator: {marginBottom: 4},
  stackedPair: {gap: 4},
  stackedPerson: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: {maxWidth: 100},
}));

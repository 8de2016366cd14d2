import type {ExploreCard, Mode} from '@samewhere/contract';
import {memo} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {createStyleHook} from '../../../theme';
import {
  Icon,
  IconButton,
  IconLabel,
  PersonName,
  Row,
  SharedEventPanel,
  Stack,
  Text,
  TextLink,
} from '../../../ui';
import {formatIntroduction, formatRankingReason, isLongName} from '../cardText';
import {PhotoPager} from './PhotoPager';

// Below this screen height, in points at font scale 1, the shared event is out of view until the card scrolls.
const MIN_FULL_CARD_HEIGHT = 700;

export interface PersonCardProps {
  card: ExploreCard;
  mode: Mode;
  onOpenOptions(card: ExploreCard): void;
}

function PersonCardView({card, mode, onOpenOptions}: PersonCardProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {userId, displayName} = card;
  const [event] = card.sharedEvents;
  const {height, fontScale} = useWindowDimensions();
  const introduction = formatIntroduction(card);
  return (
    <View style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <View style={styles.photo}>
          <PhotoPager card={card} />
          <IconButton
            icon="dots-horizontal"
            label={`More options for ${displayName}`}
            variant="onMedia"
            style={styles.optionsButton}
            onPress={() => onOpenOptions(card)}
          />
        </View>
        <Stack gap={2} style={styles.details}>
          <Row wrap justify="space-between" style={styles.nameLine}>
            <PersonName
              role="heading"
              name={displayName}
              age={card.age}
              variant={isLongName(displayName) ? 'title2' : 'title1'}
              style={styles.name}
            />
            <TextLink
              label="Profile"
              hasChevron
              inline
              onPress={() => navigation.navigate('Profile', {userId})}
            />
          </Row>
          {event && height / fontScale < MIN_FULL_CARD_HEIGHT && (
            <IconLabel
              icon="calendar-blank-outline"
              color="accentText"
              numberOfLines={1}>
              {event.title}
            </IconLabel>
          )}
          {introduction ? (
            <Text align="auto" numberOfLines={event?.note ? 6 : 2}>
              {introduction}
            </Text>
          ) : null}
          {event && (
            <SharedEventPanel
              event={event}
              displayName={displayName}
              style={styles.event}
            />
          )}
        </Stack>
        <Row gap={8} style={styles.reason}>
          <Icon name="creation" size={16} color="accentText" />
          <Text
            variant="footnote"
            weight="600"
            color="accentText"
            style={styles.fill}>
            {formatRankingReason(card.reason, mode)}
          </Text>
        </Row>
      </ScrollView>
    </View>
  );
}

export const PersonCard = memo(PersonCardView);

const useStyles = createStyleHook(({colors, radii}) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.extraLarge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {flexGrow: 1},
  photo: {flexGrow: 1, minHeight: 160},
  optionsButton: {position: 'absolute', top: 20, right: 8},
  details: {paddingHorizontal: 16, paddingTop: 10, paddingBottom: 12},
  nameLine: {columnGap: 12, rowGap: 2},
  name: {flexShrink: 1},
  fill: {flex: 1},
  event: {marginTop: 8},
  reason: {
    minHeight: 36,
    paddingHorizontal: 16,
    paddingVertical: 8,
    backgroundColor: colors.accentSubtle,
  },
}));

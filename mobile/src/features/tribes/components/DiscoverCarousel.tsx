import type {TribePreview} from '@samewhere/contract';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {useOwnCity} from '../../../services';
import {spacing} from '../../../theme';
import {Card, PressableScale, SectionHeader, Stack, Text} from '../../../ui';
import {formatMemberCount} from '../tribeText';
import {JoinTribeButton} from './JoinTribeButton';
import {TribeCover} from './TribeImage';

const MAX_CARD_COUNT = 10;
const CARD_WIDTH = 152;

function DiscoverCard({tribe}: {tribe: TribePreview}) {
  const navigation = useAppNavigation();
  const {fontScale} = useWindowDimensions();
  return (
    <Card padding={0} style={{width: CARD_WIDTH * Math.max(1, fontScale)}}>
      <PressableScale
        onPress={() => navigation.navigate('TribeDetail', {tribeId: tribe.id})}
        style={styles.summary}>
        <TribeCover tribe={tribe} height={108} imageSize="thumbnail" />
        <Stack gap={2} style={styles.text}>
          <Text variant="label" weight="800" numberOfLines={1}>
            {tribe.name}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatMemberCount(tribe)}
          </Text>
        </Stack>
      </PressableScale>
      <JoinTribeButton tribe={tribe} style={styles.button} />
    </Card>
  );
}

/** Place it inside the screen gutter: the cards scroll to the screen's edges. */
export function DiscoverCarousel({tribes}: {tribes: TribePreview[]}) {
  const navigation = useAppNavigation();
  const city = useOwnCity();
  if (tribes.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={`Discover in ${city.name}`}
        action={{
          label: 'See all',
          'aria-label': 'See all open tribes',
          onPress: () => navigation.navigate('DiscoverTribes'),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}>
        {tribes.slice(0, MAX_CARD_COUNT).map(tribe => (
          <DiscoverCard key={tribe.id} tribe={tribe} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: 4},
  carousel: {marginHorizontal: -spacing.screenGutter},
  cards: {gap: spacing.cardGap, paddingHorizontal: spacing.screenGutter},
  summary: {flexGrow: 1},
  text: {paddingHorizontal: 12, paddingVertical: 10},
  button: {marginHorizontal: 12, marginBottom: 12},
});

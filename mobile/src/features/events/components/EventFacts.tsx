import {StyleSheet} from 'react-native';
import {isolateBidi} from '../../../formatting';
import type {IconName} from '../../../theme';
import {IconTile, Row, Stack, Text} from '../../../ui';

interface EventFactsProps {
  dateText: string;
  timeText: string;
  venue: string;
  cityName: string;
}

// A name, then an area or address. A comma beside a house number does not separate the two.
const VENUE_WITH_AREA = /^([^,]*[^,\d]), (\D.*)$/;

function Fact({
  icon,
  title,
  subtitle,
}: {
  icon: IconName;
  title: string;
  subtitle: string;
}) {
  return (
    <Row gap={10} style={styles.fact}>
      <IconTile icon={icon} tone="accent" size={40} />
      <Stack style={styles.text}>
        <Text selectable variant="label">
          {title}
        </Text>
        <Text selectable variant="caption" color="textTertiary">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}

/** The time and the venue, side by side when they fit. */
export function EventFacts({
  dateText,
  timeText,
  venue,
  cityName,
}: EventFactsProps) {
  const [, venueName = venue, area] = VENUE_WITH_AREA.exec(venue) ?? [];
  const cityText = area?.endsWith(cityName) ? '' : cityName;
  return (
    <Row wrap gap={12}>
      <Fact
        icon="calendar-blank-outline"
        title={dateText}
        subtitle={timeText}
      />
      <Fact
        icon="map-marker-outline"
        title={venueName}
        subtitle={[area && isolateBidi(area), cityText]
          .filter(Boolean)
          .join(', ')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: {flexGrow: 1, maxWidth: '100%'},
  text: {flexShrink: 1},
});

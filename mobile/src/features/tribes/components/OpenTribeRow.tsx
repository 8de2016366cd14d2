import type {TribePreview} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {spacing} from '../../../theme';
import {
  PressableScale,
  Row,
  Stack,
  Tag,
  Text,
  useIsLargeFontScale,
} from '../../../ui';
import {describeLinkedEvent, formatMemberCount} from '../tribeText';
import {JoinTribeButton} from './JoinTribeButton';
import {TribeImage} from './TribeImage';

/** An open tribe with its Join button; place it in a GroupedCard or GroupedItem. */
export function OpenTribeRow({tribe}: {tribe: TribePreview}) {
  const navigation = useAppNavigation();
  const isMember = tribe.role !== null;
  const isStacked = useIsLargeFontScale();
  const Container = isStacked ? Stack : Row;
  const joinedTag = isMember && (
    <Tag label="Joined" icon="check" tone="success" />
  );
  return (
    <Container style={styles.row}>
      <PressableScale
        onPress={() =>
          navigation.push(isMember ? 'TribeChat' : 'TribeDetail', {
            tribeId: tribe.id,
          })
        }
        style={[styles.summary, !isStacked && styles.fill]}>
        <TribeImage tribe={tribe} />
        <Stack flex={1} gap={2}>
          <Text variant="headline" numberOfLines={2}>
            {tribe.name}
          </Text>
          {tribe.description ? (
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {tribe.description}
            </Text>
          ) : null}
          <Text variant="caption" color="textTertiary">
            {[formatMemberCount(tribe), describeLinkedEvent(tribe)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {isStacked && <Row>{joinedTag}</Row>}
        </Stack>
        {!isStacked && joinedTag}
      </PressableScale>
      {!isMember && <JoinTribeButton tribe={tribe} style={styles.button} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {columnGap: 10, paddingHorizontal: spacing.cardPadding},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  button: {minWidth: 60, marginVertical: 12},
});

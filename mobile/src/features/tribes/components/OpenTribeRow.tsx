import type {TribePreview} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {spacing} from '../../../theme';
import {PressableScale, Row, Stack, Tag, Text} from '../../../ui';
import {describeLinkedEvent, formatMemberCount} from '../tribeText';
import {JoinTribeButton} from './JoinTribeButton';
import {TribeImage} from './TribeImage';

/** An open tribe with its Join button; place it in a GroupedCard or GroupedItem. */
export function OpenTribeRow({tribe}: {tribe: TribePreview}) {
  const navigation = useAppNavigation();
  const isMember = tribe.role !== null;
  return (
    <Row gap={10} style={styles.row}>
      <PressableScale
        onPress={() =>
          navigation.push(isMember ? 'TribeChat' : 'TribeDetail', {
            tribeId: tribe.id,
          })
        }
        style={styles.summary}>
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
        </Stack>
        {isMember && <Tag label="Joined" icon="check" tone="success" />}
      </PressableScale>
      {!isMember && <JoinTribeButton tribe={tribe} style={styles.button} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.cardPadding},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  button: {minWidth: 60},
});

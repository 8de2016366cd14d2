import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radii, spacing} from '../../theme';
import {GroupedCard} from '../lists/GroupedCard';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Skeleton} from './Skeleton';
import {SkeletonBlock} from './SkeletonBlock';

export interface ListSkeletonProps {
  count?: number;
  style?: StyleProp<ViewStyle>;
}

/** The loading state of a list of people or conversations. */
export function RowSkeleton({count = 6, style}: ListSkeletonProps) {
  return (
    <Skeleton style={style}>
      <GroupedCard>
        {Array.from({length: count}, (_, index) => (
          <Row key={index} gap={12} style={styles.row}>
            <SkeletonBlock width={48} height={48} borderRadius={radii.full} />
            <Stack flex={1} gap={10}>
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="80%" />
            </Stack>
          </Row>
        ))}
      </GroupedCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({row: {padding: spacing.cardPadding}});

import {radii, spacing} from '../../theme';
import {Card} from '../lists/Card';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import type {ListSkeletonProps} from './RowSkeleton';
import {Skeleton} from './Skeleton';
import {SkeletonBlock} from './SkeletonBlock';

/** The loading state of a list of event or review cards. */
export function CardSkeleton({count = 3, style}: ListSkeletonProps) {
  return (
    <Skeleton style={[{gap: spacing.cardGap}, style]}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} padding={16} gap={12}>
          <Row justify="space-between">
            <SkeletonBlock width={80} height={26} borderRadius={radii.full} />
            <SkeletonBlock width={88} height={14} />
          </Row>
          <Row gap={12}>
            <SkeletonBlock width={72} height={72} borderRadius={radii.medium} />
            <Stack flex={1} gap={12}>
              <SkeletonBlock width="80%" height={16} />
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="40%" />
            </Stack>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

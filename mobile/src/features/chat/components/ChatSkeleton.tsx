import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../theme';
import {Row, Skeleton, SkeletonBlock} from '../../../ui';
import {AVATAR_SIZE} from '../message/metrics';

const BUBBLES = [
  {width: 220, height: 56, isOwn: false},
  {width: 160, height: 56, isOwn: false},
  {width: 190, height: 36, isOwn: true},
  {width: 240, height: 76, isOwn: false},
];

export function ChatSkeleton() {
  return (
    <Skeleton style={styles.container}>
      {BUBBLES.map(({width, height, isOwn}) => (
        <Row
          key={width}
          gap={8}
          align="flex-end"
          justify={isOwn ? 'flex-end' : 'flex-start'}>
          {!isOwn && (
            <SkeletonBlock
              width={AVATAR_SIZE}
              height={AVATAR_SIZE}
              borderRadius={radii.full}
            />
          )}
          <SkeletonBlock
            width={width}
            height={height}
            borderRadius={radii.bubble}
          />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 8,
    padding: spacing.chatGutter,
  },
});

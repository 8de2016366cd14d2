import {StyleSheet} from 'react-native';
import {radii} from '../../../theme';
import {Card, Skeleton, SkeletonBlock} from '../../../ui';

export function StackSkeleton() {
  return (
    <Skeleton style={styles.container}>
      <Card padding={16} gap={12} style={styles.card}>
        <SkeletonBlock borderRadius={radii.large} style={styles.photo} />
        <SkeletonBlock width="45%" height={26} />
        <SkeletonBlock width="85%" />
        <SkeletonBlock height={112} borderRadius={radii.large} />
      </Card>
      <SkeletonBlock height={52} borderRadius={radii.large} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: 20},
  card: {flex: 1, borderRadius: radii.extraLarge},
  photo: {flexGrow: 1},
});

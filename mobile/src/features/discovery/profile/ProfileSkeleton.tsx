import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../theme';
import {Skeleton, SkeletonBlock, Stack} from '../../../ui';

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={330} borderRadius={0} />
      <Stack gap={14} style={styles.details}>
        <SkeletonBlock width="45%" height={28} />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={120} borderRadius={radii.large} />
      </Stack>
    </Skeleton>
  );
}

const styles = StyleSheet.create({details: {padding: spacing.screenGutter}});

import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../theme';

/** Fades out the content that scrolls under its parent, a footer of the colour `background`. */
export function ScrollEdgeFade({
  background,
}: {
  background: 'background' | 'backgroundElevated';
}) {
  const color = useTheme().colors[background];
  return <LinearGradient colors={[`${color}00`, color]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    pointerEvents: 'none',
    position: 'absolute',
    top: -12,
    height: 12,
    start: 0,
    end: 0,
  },
});

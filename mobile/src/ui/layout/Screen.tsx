import {View, type ViewProps} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../../theme';
import {useBottomBarInsets} from './useBottomBarInsets';

export interface ScreenProps extends ViewProps {
  /** Safe-area edges to pad; `['top']` by default, because TabBar, BottomBar and Composer pad the bottom. */
  edges?: readonly ('top' | 'bottom')[];
  /** Shrinks the screen while the keyboard is open, so that a Composer or BottomBar stays above it. */
  avoidsKeyboard?: boolean;
}

/** The root of a screen: background and safe areas. It adds no gutter and does not scroll. */
export function Screen({
  edges = ['top'],
  avoidsKeyboard,
  style,
  children,
  ...viewProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {keyboardOverlap} = useBottomBarInsets();
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View {...viewProps} style={[styles.screen, safeAreaStyle, style]}>
      {avoidsKeyboard ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-keyboardOverlap}
          style={styles.screen}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));

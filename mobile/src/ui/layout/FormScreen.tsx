import {useState, type ComponentProps, type ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {spacing} from '../../theme';
import {BottomBar} from './BottomBar';
import {Screen} from './Screen';
import {useBottomBarInsets} from './useBottomBarInsets';

// Space kept under the caret for the rest of the field, its counter and its error.
const CARET_CLEARANCE = 64;

interface FormScreenProps {
  /** Fixed above the content, usually a NavigationBar. */
  header?: ReactNode;
  /** The main action and its error banner; stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A whole screen with a gutter and 16 points between children; it scrolls the focused field above the keyboard. */
export function FormScreen({
  header,
  footer,
  scrollRef,
  contentStyle,
  children,
}: FormScreenProps) {
  const {keyboardOverlap, paddingBottom} = useBottomBarInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const visibleFooterHeight = footer ? footerHeight - keyboardOverlap : 0;
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={visibleFooterHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && {paddingBottom: paddingBottom + 8},
          contentStyle,
        ]}>
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{opened: keyboardOverlap}}>
          <BottomBar
            variant="plain"
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: spacing.screenGutter,
    paddingTop: 8,
    paddingBottom: 16,
  },
});

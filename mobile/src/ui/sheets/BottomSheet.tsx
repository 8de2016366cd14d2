import {useEffect, useState, type ReactNode} from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  createStyleHook,
  durations,
  MIN_TOUCH_SIZE,
  useTheme,
} from '../../theme';
import {ScrollEdgeFade} from '../layout/ScrollEdgeFade';
import {TitleBlock} from '../layout/TitleBlock';
import {Stack} from '../primitives/Stack';
import {SheetHandle} from './SheetHandle';

export interface SheetProps {
  visible: boolean;
  /** The user asked to dismiss the sheet: backdrop, drag, back button or escape gesture. */
  onClose: () => void;
  /** The sheet has left the screen. Open the next sheet or picker here: iOS cannot present two modals at once. */
  onClosed?: () => void;
}

export interface BottomSheetProps extends SheetProps {
  title?: string;
  titleVariant?: 'title1' | 'title2';
  overline?: string;
  subtitle?: string;
  /** Accessible name of a sheet without a `title`. */
  label?: string;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetModal({
  visible,
  onClose,
  onClosed,
  title,
  titleVariant = 'title2',
  overline,
  subtitle,
  label = title,
  footer,
  children,
}: BottomSheetProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(
    () => ({transform: [{translateY: dragOffset.get()}]}),
    [dragOffset],
  );
  const safeAreaStyle = {paddingBottom: insets.bottom + 12};
  // iOS would otherwise bring the keyboard back between two sheets.
  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  // On iOS, onModalHide fires while the view controller is still presented; onDismiss, which Android lacks, fires afterwards.
  const closedHandler = {
    [Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide']: () => onClosed?.(),
  };
  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      onBackButtonPress={onClose}
      {...closedHandler}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durations.sheetIn}
      animationOutTiming={durations.sheetOut}
      backdropTransitionInTiming={durations.sheetIn}
      backdropTransitionOutTiming={durations.sheetOut}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      useNativeDriverForBackdrop
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={styles.container}>
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={() => onClose()}
          style={[
            styles.backdropButton,
            {minHeight: insets.top + MIN_TOUCH_SIZE},
          ]}
        />
        <Animated.View style={[styles.sheet, dragStyle]}>
          <SheetHandle dragOffset={dragOffset} onDismiss={onClose} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, !footer && safeAreaStyle]}>
            {title ? (
              <TitleBlock
                title={title}
                variant={titleVariant}
                overline={overline}
                subtitle={subtitle}
                style={styles.title}
              />
            ) : null}
            {children}
          </ScrollView>
          {footer ? (
            <Stack gap={8} style={[styles.footer, safeAreaStyle]}>
              <ScrollEdgeFade background="backgroundElevated" />
              {footer}
            </Stack>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A modal sheet whose content scrolls above the keyboard. Keep it mounted and toggle `visible`. */
export function BottomSheet(props: BottomSheetProps) {
  // Most sheets are never opened, and a closed modal would render with its screen every time.
  const [hasOpened, setHasOpened] = useState(props.visible);
  if (props.visible && !hasOpened) {
    setHasOpened(true);
  }
  return hasOpened ? <SheetModal {...props} /> : null;
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  modal: {margin: 0},
  container: {flex: 1},
  backdropButton: {flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.extraLarge,
    borderTopRightRadius: radii.extraLarge,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.backgroundElevated,
  },
  content: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenGutter,
    paddingTop: 2,
    paddingBottom: 12,
  },
  title: {marginBottom: 2},
  footer: {
    paddingHorizontal: spacing.screenGutter,
    paddingTop: 8,
  },
}));

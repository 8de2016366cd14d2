import {View, type ViewProps} from 'react-native';
import {createStyleHook, spacing, type SpacingStep} from '../../theme';
import {PressableScale} from '../primitives/PressableScale';

export interface CardProps extends ViewProps {
  padding?: SpacingStep;
  gap?: SpacingStep;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
}

/** A rounded surface with a hairline border. */
export function Card({
  padding = spacing.cardPadding,
  gap,
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, {padding, gap}, style];
  return onPress ? (
    <PressableScale {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

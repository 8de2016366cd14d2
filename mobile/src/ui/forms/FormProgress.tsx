import {Fragment} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {COMPACT_MAX_FONT_SCALE, createStyleHook} from '../../theme';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {Divider} from '../primitives/Divider';
import {Icon} from '../primitives/Icon';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';

interface FormProgressProps {
  /** The name of each step; `bars` uses the names for screen readers only. */
  steps: readonly string[];
  currentIndex: number;
  variant?: 'steps' | 'bars';
  style?: StyleProp<ViewStyle>;
}

/** The position in a multi-step form: numbered squares, or bars with "2 of 3". */
export function FormProgress({
  steps,
  currentIndex,
  variant = 'steps',
  style,
}: FormProgressProps) {
  const styles = useStyles();
  const hasAllLabels = !useIsNarrowLayout();
  const position = `${currentIndex + 1} of ${steps.length}`;

  const renderBar = (step: string, index: number) => (
    <View
      key={step}
      style={[styles.bar, index <= currentIndex && styles.reached]}
    />
  );

  const renderStep = (step: string, index: number) => (
    <Fragment key={step}>
      {index > 0 && <Divider style={styles.connector} />}
      <View style={[styles.square, index <= currentIndex && styles.reached]}>
        {index < currentIndex ? (
          <Icon name="check" size={16} color="textOnFill" />
        ) : (
          <Text
            variant="label"
            color={index === currentIndex ? 'textOnFill' : 'textTertiary'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {index + 1}
          </Text>
        )}
      </View>
      {(hasAllLabels || index === currentIndex) && (
        <Text
          variant="caption"
          color={index === currentIndex ? 'textPrimary' : 'textTertiary'}
          style={styles.label}>
          {step}
        </Text>
      )}
    </Fragment>
  );

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Step ${position}: ${steps[currentIndex]}`}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={currentIndex + 1}
      gap={variant === 'bars' ? 4 : 8}
      style={style}>
      {steps.map(variant === 'bars' ? renderBar : renderStep)}
      {variant === 'bars' && (
        <Text variant="caption" color="textSecondary" style={styles.position}>
          {position}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  bar: {
    flex: 1,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  square: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.surfacePressed,
  },
  reached: {backgroundColor: colors.accentFill},
  connector: {flex: 1, backgroundColor: colors.border},
  label: {flexShrink: 1},
  position: {marginStart: 12},
}));

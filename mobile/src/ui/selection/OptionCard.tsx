import {createStyleHook, useTheme, type IconName, type Tone} from '../../theme';
import {IconTile} from '../labels/IconTile';
import {Icon} from '../primitives/Icon';
import {
  PressableScale,
  type PressableScaleProps,
} from '../primitives/PressableScale';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';
import {Radio} from './Radio';
import {SelectionFill} from './SelectionFill';

interface OptionCardProps extends Omit<PressableScaleProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  selected: boolean;
  /** `tile` puts the icon above the text, for two options side by side. */
  layout?: 'row' | 'tile';
}

/** A large radio button (an intent, a mode, an opener); place it in a RadioGroup. */
export function OptionCard({
  title,
  subtitle,
  icon,
  tone = 'accent',
  selected,
  layout = 'row',
  style,
  ...pressableProps
}: OptionCardProps) {
  const styles = useStyles();
  const {text, subtle, fill = text} = useTheme().tones[tone];
  const labels = (
    <>
      <Text variant={icon ? 'headline' : 'body'} weight={icon ? '800' : '500'}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="footnote" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <PressableScale
      role="radio"
      aria-checked={selected}
      {...pressableProps}
      style={[styles.card, style]}>
      <SelectionFill
        selected={selected}
        style={[styles.selected, {borderColor: fill, backgroundColor: subtle}]}
      />
      <Row gap={12} style={layout === 'tile' && styles.tileHeader}>
        {icon && layout === 'row' && (
          <IconTile icon={icon} tone={tone} size={44} filled={selected} />
        )}
        {icon && layout === 'tile' && (
          <Icon name={icon} size={24} color={tone} />
        )}
        <Stack flex={1}>{layout === 'row' && labels}</Stack>
        <Radio selected={selected} tone={tone} />
      </Row>
      {layout === 'tile' && labels}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  card: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingVertical: 11,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {borderWidth: 2, borderRadius: radii.large},
  tileHeader: {marginTop: 2, marginBottom: 8},
}));

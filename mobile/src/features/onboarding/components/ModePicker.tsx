import {MODES, type Mode} from '@samewhere/contract';
import {StyleSheet, View} from 'react-native';
import {MODE_DESCRIPTORS} from '../../../theme';
import {
  OptionCard,
  RadioGroup,
  SectionHeader,
  Text,
  useIsLargeFontScale,
} from '../../../ui';

const WORDING_BY_MODE = {
  social: {subtitle: 'Friends and plans', note: 'You can switch at any time.'},
  romantic: {
    subtitle: 'Only if you both opt in',
    note: 'This opts you in. Social stays on, and you can switch at any time.',
  },
};

export function ModePicker({
  value,
  onChange,
}: {
  value: Mode;
  onChange: (mode: Mode) => void;
}) {
  const isStacked = useIsLargeFontScale();
  return (
    <View style={styles.section}>
      <SectionHeader title="Start in" />
      <RadioGroup label="Start in" style={!isStacked && styles.row}>
        {MODES.map(mode => (
          <OptionCard
            key={mode}
            layout="tile"
            tone={mode}
            icon={MODE_DESCRIPTORS[mode].icon}
            title={MODE_DESCRIPTORS[mode].label}
            subtitle={WORDING_BY_MODE[mode].subtitle}
            selected={mode === value}
            onPress={() => onChange(mode)}
            style={!isStacked && styles.option}
          />
        ))}
      </RadioGroup>
      <Text
        variant="caption"
        weight="500"
        color="textTertiary"
        style={styles.note}>
        {WORDING_BY_MODE[value].note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header brings its own space.
  section: {marginTop: -12},
  row: {flexDirection: 'row'},
  option: {flex: 1},
  note: {marginTop: 8},
});

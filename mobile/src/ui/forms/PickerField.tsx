import {StyleSheet} from 'react-native';
import type {IconName} from '../../theme';
import {Icon} from '../primitives/Icon';
import {PressableScale} from '../primitives/PressableScale';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';
import {FormField, type FieldProps} from './FormField';
import {InputFrame} from './InputFrame';

interface PickerFieldProps extends FieldProps {
  value?: string | null;
  placeholder: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A button drawn as a field, which opens a picker (date, time, city). */
export function PickerField({
  value,
  placeholder,
  icon,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const text = value || placeholder;
  return (
    <FormField {...fieldProps}>
      <PressableScale
        aria-label={`${fieldProps.label}, ${text}`}
        disabled={disabled}
        onPress={() => onPress()}>
        <InputFrame isInvalid={Boolean(fieldProps.error)}>
          <Row gap={10}>
            {icon && <Icon name={icon} color="textTertiary" />}
            <Text
              variant="input"
              color={value && !disabled ? 'textPrimary' : 'textTertiary'}
              style={styles.value}>
              {text}
            </Text>
            {!disabled && <Icon name="chevron-down" color="textTertiary" />}
          </Row>
        </InputFrame>
      </PressableScale>
    </FormField>
  );
}

const styles = StyleSheet.create({value: {flex: 1, paddingVertical: 8}});

import {Stack, type StackProps} from '../primitives/Stack';

interface RadioGroupProps extends StackProps {
  label: string;
}

/** The labelled container of a set of OptionCards. */
export function RadioGroup({label, ...stackProps}: RadioGroupProps) {
  return <Stack role="radiogroup" aria-label={label} gap={8} {...stackProps} />;
}

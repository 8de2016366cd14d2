import type {Intent} from '@samewhere/contract';
import {INTENT_DESCRIPTORS} from '../../theme';
import {Tag, type TagProps} from './Tag';

interface IntentTagProps extends Pick<TagProps, 'style'> {
  intent: Intent;
}

/** The tag that shows why a person is going. */
export function IntentTag({intent, style}: IntentTagProps) {
  const {label, icon} = INTENT_DESCRIPTORS[intent];
  return <Tag label={label} icon={icon} tone={intent} style={style} />;
}

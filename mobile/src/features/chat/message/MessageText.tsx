import type {TribeMessage} from '@samewhere/contract';
import type {TextProps} from '../../../ui';
import {LinkedText} from './LinkedText';
import {useMenuProps} from './useMenuProps';

interface MessageTextProps extends Pick<TextProps, 'variant'> {
  message: TribeMessage;
  isOnFill: boolean;
}

export function MessageText({message, ...textProps}: MessageTextProps) {
  const menuProps = useMenuProps(message.id);
  return (
    <LinkedText
      {...menuProps}
      {...textProps}
      text={message.text}
      mentions={message.mentions}
    />
  );
}

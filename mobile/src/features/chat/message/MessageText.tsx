import type {TribeMessage} from '@samewhere/contract';
import {memo} from 'react';
import type {TextProps} from '../../../ui';
import {LinkedText} from './LinkedText';
import {useMenuProps} from './useMenuProps';

interface MessageTextProps extends Pick<TextProps, 'variant'> {
  message: TribeMessage;
  isOnFill: boolean;
}

/** Memoized, so that the next message of a group does not render it. */
export const MessageText = memo(function MessageTextContent({
  message,
  ...textProps
}: MessageTextProps) {
  const menuProps = useMenuProps(message.id);
  return (
    <LinkedText
      {...menuProps}
      {...textProps}
      text={message.text}
      mentions={message.mentions}
    />
  );
});

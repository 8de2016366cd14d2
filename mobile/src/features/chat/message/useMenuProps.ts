import type {AccessibilityActionEvent} from 'react-native';
import {useMessageActions} from '../contexts';

const MENU_ACTIONS = [{name: 'longpress', label: 'Message options'}];

/** Props that open the message's menu by long press and by screen reader action. */
export function useMenuProps(messageId: string) {
  const {openMenu} = useMessageActions();
  return {
    onLongPress: () => openMenu(messageId),
    accessibilityActions: MENU_ACTIONS,
    onAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
      if (nativeEvent.actionName === 'longpress') {
        openMenu(messageId);
      }
    },
  };
}

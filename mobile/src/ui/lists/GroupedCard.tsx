import {Children, isValidElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {GroupedItem} from './GroupedItem';

/** A card whose direct children (ListRow, PersonRow, ConversationRow) are separated by dividers. */
export function GroupedCard({children, ...viewProps}: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <GroupedItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </GroupedItem>
      ))}
    </View>
  );
}

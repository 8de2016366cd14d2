import type {ReactNode} from 'react';
import {GroupedItem} from '../ui';

/** The PagedList props that draw `items` as one grouped card. */
export function createGroupedListProps<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  renderRow: (item: Item) => ReactNode,
) {
  // An item whose sort key changed between two page requests arrives twice.
  const rows = [...new Map(items.map(item => [getKey(item), item])).values()];
  return {
    rows,
    keyExtractor: getKey,
    renderItem: ({item, index}: {item: Item; index: number}) => (
      <GroupedItem isFirst={index === 0} isLast={index === rows.length - 1}>
        {renderRow(item)}
      </GroupedItem>
    ),
  };
}

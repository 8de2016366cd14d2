import type {CategoryId} from '@samewhere/contract';
import {CATEGORY_DESCRIPTORS} from '../../theme';
import {Tag, type TagProps} from './Tag';

interface CategoryTagProps extends Pick<TagProps, 'style'> {
  categoryId: CategoryId;
}

/** The uppercase tag of an event's category. */
export function CategoryTag({categoryId, style}: CategoryTagProps) {
  return (
    <Tag
      {...CATEGORY_DESCRIPTORS[categoryId]}
      tone={categoryId}
      uppercase
      style={style}
    />
  );
}

import {CATEGORY_IDS, EVENT_LIMITS} from '@samewhere/contract';
import {useState} from 'react';
import {CATEGORY_DESCRIPTORS} from '../../../theme';
import {Banner, ChipRow, FilterChip, FormField, TextField} from '../../../ui';
import {CoverField} from '../../media';
import type {StepProps} from './useEventForm';

export function BasicsStep({
  state: {form, cover, coverError},
  isApproved,
}: StepProps) {
  const {categoryId: selectedId} = form.values;
  // An earlier choice comes first, where it is visible without scrolling.
  const [categoryIds] = useState(() =>
    selectedId ? [...new Set([selectedId, ...CATEGORY_IDS])] : CATEGORY_IDS,
  );
  return (
    <>
      <CoverField uploads={cover} isLabelHidden error={coverError} />
      <TextField
        label="Title"
        placeholder="What's happening?"
        maxLength={EVENT_LIMITS.maxTitleLength}
        {...form.getTextFieldProps('title')}
      />
      <FormField label="Category" error={form.getFieldError('categoryId')}>
        <ChipRow label="Category" role="radiogroup">
          {categoryIds.map(categoryId => (
            <FilterChip
              key={categoryId}
              role="radio"
              {...CATEGORY_DESCRIPTORS[categoryId]}
              selected={categoryId === selectedId}
              onPress={() => form.setValue('categoryId', categoryId)}
            />
          ))}
        </ChipRow>
      </FormField>
      <TextField
        label="Description"
        optional
        placeholder="What to expect, what to bring, who it's for"
        multiline
        maxLength={EVENT_LIMITS.maxDescriptionLength}
        {...form.getTextFieldProps('description')}
      />
      <Banner
        icon="shield-check-outline"
        message={
          isApproved
            ? 'We review changes on this page. The approved version stays live until then.'
            : 'We review every event. Once approved, it gets its own page and tribe.'
        }
      />
    </>
  );
}

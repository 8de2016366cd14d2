import {
  categoryIdSchema,
  citySchema,
  eventInputSchema,
  type City,
  type EventDetails,
} from '@samewhere/contract';
import {z} from 'zod';
import {parseOptionalInteger} from '../../../forms/parseOptionalInteger';

/** What the form holds, valid or not. */
export const eventFormValuesSchema = z.object({
  title: z.string(),
  categoryId: categoryIdSchema.nullable(),
  description: z.string(),
  startLocal: z.string(),
  endLocal: z.string(),
  city: citySchema,
  venue: z.string(),
  capacity: z.string(),
});
export type EventFormValues = z.infer<typeof eventFormValuesSchema>;

/** Validates form values with the contract's rules. */
export const eventFormSchema = z.preprocess(
  ({city, capacity, ...fields}: EventFormValues) => ({
    ...fields,
    cityId: city.id,
    capacity: parseOptionalInteger(capacity),
  }),
  eventInputSchema,
);

export const EVENT_FIELD_MESSAGES = {
  title: 'Give your event a title.',
  categoryId: 'Choose a category.',
  startLocal: 'Choose when it starts.',
  endLocal: 'Choose when it ends.',
  venue: 'Say where it takes place.',
  capacity: 'Enter a whole number, or leave this empty.',
};

export function createEmptyValues(city: City): EventFormValues {
  return {
    title: '',
    categoryId: null,
    description: '',
    startLocal: '',
    endLocal: '',
    city,
    venue: '',
    capacity: '',
  };
}

/** Starts from the host's latest edit, so that changing the time does not withdraw it. */
export function convertEventToValues(event: EventDetails): EventFormValues {
  const {title, categoryId, description} = event.edit ?? event;
  const {startLocal, endLocal, city, venue} = event;
  return {
    title,
    categoryId,
    description,
    startLocal,
    endLocal,
    city,
    venue,
    capacity: String(event.capacity ?? ''),
  };
}

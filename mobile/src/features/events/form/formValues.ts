import {
  categoryIdSchema,
  citySchema,
  eventInputSchema,
  type City,
  type EventDetails,
} from '@samewhere/contract';
import {z} from 'zod';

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

const WHOLE_NUMBER = /^(\d+|\d{1,3}([\s,.'’]\d{3})+)$/;
// Arabic-Indic and Persian digits, which number pads produce in those locales. Both ranges start at a multiple of 16.
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Reads "1000", "1,000" or "1 000". Returns null for empty text and NaN for anything else. */
export function parseCapacity(text: string) {
  const digits = text
    .normalize('NFKC')
    .replace(EASTERN_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .trim();
  if (digits === '') {
    return null;
  }
  return WHOLE_NUMBER.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

/** Validates form values with the contract's rules. */
export const eventFormSchema = z.preprocess(
  ({city, capacity, ...fields}: EventFormValues) => ({
    ...fields,
    cityId: city.id,
    capacity: parseCapacity(capacity),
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

import {
  CHAT_LIMITS,
  createRequiredTextSchema,
  hasVisibleCharacter,
  pollOptionsSchema,
} from '@samewhere/contract';
import {z} from 'zod';

/** Blank options are ignored, so an unused field need not be removed. */
export const pollFormSchema = z.object({
  text: createRequiredTextSchema(CHAT_LIMITS.maxPollQuestionLength),
  pollOptions: z
    .array(z.string())
    .transform(options => options.filter(hasVisibleCharacter))
    .refine(options => options.length >= CHAT_LIMITS.minPollOptionCount, {
      params: {userMessage: 'Give at least two options.'},
    })
    .pipe(pollOptionsSchema),
});

export const POLL_FIELD_MESSAGES = {
  text: 'Ask a question.',
  pollOptions: 'Make each option different.',
};

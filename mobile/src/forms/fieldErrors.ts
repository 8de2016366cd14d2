import type {z} from 'zod';
import {formatCount, formatInteger} from '../formatting';

/** What a field says when it is empty or malformed, such as "Enter your name." */
export type FieldMessages<Values> = Partial<Record<keyof Values, string>>;

function describeIssue(
  issue: z.core.$ZodIssue,
  fieldMessage = 'Fill in this field.',
) {
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    const limit = Number(
      issue.code === 'too_big' ? issue.maximum : issue.minimum,
    );
    const bound = issue.code === 'too_big' ? 'at most' : 'at least';
    if (!issue.exact) {
      return issue.origin === 'string'
        ? `Use ${bound} ${formatCount(limit, 'character')}.`
        : `Must be ${bound} ${formatInteger(limit)}.`;
    }
  }
  if (
    issue.code === 'custom' &&
    issue.params?.rule === 'unsupported_character'
  ) {
    return "This has a character that we can't save. Try typing it again.";
  }
  // A refinement supplies its own wording as `params.userMessage`.
  return issue.code === 'custom' && issue.params?.userMessage
    ? String(issue.params.userMessage)
    : fieldMessage;
}

/** Returns the first problem of each top-level field, in the user's words. */
export function getFieldErrors<Values>(
  schema: z.ZodType,
  values: Values,
  messages: FieldMessages<Values> = {},
) {
  const errors: FieldMessages<Values> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const field = issue.path[0] as keyof Values;
    errors[field] ??= describeIssue(issue, messages[field]);
  }
  return errors;
}

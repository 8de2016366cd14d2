import {
  type ApiError,
  emailSchema,
  PAGE_PATHS,
  signInCodeSchema,
  type ErrorCode,
} from '@samewhere/contract';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {AppContext} from '../../infrastructure/context';
import {convertToApiError, convertZodError} from '../../infrastructure/errors';
import {consumeEmailCode, sendEmailCode} from '../auth/emailCodes';
import {findIdentityUserId} from '../auth/identities';
import {deleteAccount} from '../profiles/accountDeletion';
import {buildDeletionPage, buildDeletionResultPage} from './deletionPage';
import {sendPage} from './layout';

const formSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema.optional(),
});

const MESSAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  code_incorrect: 'That code doesn’t match. Check the latest e-mail.',
  code_expired: 'That code no longer works. Start again for a new one.',
  rate_limited: 'That’s too many tries for now. Please come back later.',
};

function describeError({code, details}: ApiError) {
  if (code === 'validation_failed') {
    return details.field === 'code'
      ? 'Enter the six digits from the e-mail.'
      : 'Enter an address like name@example.com.';
  }
  return (
    MESSAGE_BY_ERROR_CODE[code] ??
    'Something went wrong on our side. Please try again.'
  );
}

async function submitForm(
  context: AppContext,
  fields: URLSearchParams,
  ipAddress: string,
) {
  const result = formSchema.safeParse(Object.fromEntries(fields));
  if (!result.success) {
    throw convertZodError(result.error, 'body');
  }
  const {email, code} = result.data;
  if (!code) {
    await sendEmailCode(context, {email, ipAddress, purpose: 'delete_account'});
    return buildDeletionPage(context.config.supportEmail, {
      step: 'code',
      email,
    });
  }
  await consumeEmailCode(context, {email, code, purpose: 'delete_account'});
  const userId = await findIdentityUserId(context.database, {
    provider: 'email',
    subject: email,
  });
  if (userId) {
    await deleteAccount(context, {
      userId,
      eraseMessages: fields.has('eraseMessages'),
    });
  }
  return buildDeletionResultPage(userId !== null);
}

/** A Fastify plugin, so that only this route accepts form bodies. It also serves suspended users, who cannot sign in. */
export async function registerDeletionForm(
  fastify: FastifyInstance,
  {context}: {context: AppContext},
) {
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    fastify.defaultTextParser,
  );

  fastify.post<{Body?: string}>(
    PAGE_PATHS.deleteAccount,
    {schema: {hide: true}},
    async (request, reply) => {
      const fields = new URLSearchParams(request.body);
      const page = await submitForm(context, fields, request.ip).catch(
        (error: unknown) => {
          const apiError = convertToApiError(error, request.log);
          reply.code(apiError.statusCode);
          return buildDeletionPage(context.config.supportEmail, {
            step: fields.has('code') ? 'code' : 'email',
            email: fields.get('email') ?? '',
            eraseMessages: fields.has('eraseMessages'),
            errorMessage: describeError(apiError),
          });
        },
      );
      return sendPage(reply.header('Cache-Control', 'no-store'), context, page);
    },
  );
}

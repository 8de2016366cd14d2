import {randomInt} from 'node:crypto';
import {normalizeIP} from '@fastify/rate-limit';
import {
  ApiError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {addMilliseconds, MINUTE_MS} from '../../infrastructure/durations';
import {createValidationError} from '../../infrastructure/errors';
import {areHashesEqual, computeKeyedHash} from '../../infrastructure/keyedHash';
import {isRecipientRefusal} from '../../infrastructure/mail';
import {buildCodeMail, type CodePurpose} from './codeMail';
import {
  assertBelowIpAddressLimit,
  EMAIL_CODE_LIMITS,
  getLimitWindowStart,
  requireDailyAttempts,
  requireHourlyAllowance,
} from './emailCodeLimits';
import {
  deleteCode,
  deleteCodesCreatedBefore,
  incrementFailureCount,
  insertCode,
  listCodes,
  setCodeStatus,
  type CodeRow,
} from './emailCodeRepository';
import {hashIdentity, lockIdentity} from './identities';

/** Advice to clients, so that slow mail does not lead people to use up their allowance. */
const RESEND_DELAY_SECONDS = 30;

const {maxFailuresPerCode} = EMAIL_CODE_LIMITS;

interface EmailCode {
  email: string;
  code: string;
  purpose: CodePurpose;
}

function hashCode({config}: AppContext, {email, code, purpose}: EmailCode) {
  return computeKeyedHash(
    config.authSecret,
    `email-code-${purpose}`,
    `${email}\n${code}`,
  );
}

async function lockAddressCodes(
  context: AppContext,
  transaction: Transaction,
  email: string,
) {
  const emailHash = hashIdentity(context, {provider: 'email', subject: email});
  await lockIdentity(transaction, emailHash);
  const now = context.getCurrentTime();
  const codes = await listCodes(
    transaction,
    emailHash,
    getLimitWindowStart(now),
  );
  return {
    emailHash,
    now,
    codes,
    dailyAttemptCount: requireDailyAttempts(codes, now),
  };
}

/** Stores a code that counts towards the limits but is not yet live. */
function reserveCode(
  context: AppContext,
  emailCode: EmailCode,
  ipAddress: string,
) {
  const ipAddressHash = computeKeyedHash(
    context.config.authSecret,
    'ip-address',
    normalizeIP(ipAddress),
  );
  return context.database.runTransaction(async transaction => {
    const {emailHash, now, codes} = await lockAddressCodes(
      context,
      transaction,
      emailCode.email,
    );
    const nextWaitSeconds = requireHourlyAllowance(codes, now);
    await assertBelowIpAddressLimit(transaction, ipAddressHash, now);
    return {
      codeId: await insertCode(transaction, {
        emailHash,
        ipAddressHash,
        codeHash: hashCode(context, emailCode),
        createdAt: now,
      }),
      nextWaitSeconds,
    };
  });
}

/** Sends a new code whether or not the address has an account. A failed delivery leaves the previous code live. */
export async function sendEmailCode(
  context: AppContext,
  {email, purpose, ipAddress}: Omit<EmailCode, 'code'> & {ipAddress: string},
) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const {codeId, nextWaitSeconds} = await reserveCode(
    context,
    {email, code, purpose},
    ipAddress,
  );
  try {
    await context.mailer.sendMail({
      to: email,
      ...buildCodeMail(code, purpose, context.config.supportEmail),
    });
  } catch (error) {
    await deleteCode(context.database, codeId);
    if (isRecipientRefusal(error)) {
      throw createValidationError('email', 'was refused by the mail server');
    }
    // The message of an SMTP error can quote the recipient's address.
    context.logger.warn(
      {errorCode: (error as NodeJS.ErrnoException).code},
      'SMTP delivery failed',
    );
    throw new ApiError(
      'service_unavailable',
      'the mail server did not accept the message',
      {rule: 'mail_delivery'},
    );
  }
  await setCodeStatus(context.database, codeId, 'sent');
  return {resendAfterSeconds: Math.max(RESEND_DELAY_SECONDS, nextWaitSeconds)};
}

function isCodeLive({status, failureCount, createdAt}: CodeRow, now: Date) {
  return (
    status === 'sent' &&
    failureCount < maxFailuresPerCode &&
    now < addMilliseconds(createdAt, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS)
  );
}

/** Consumes the address's live code, or counts a failure and throws. */
export async function consumeEmailCode(
  context: AppContext,
  emailCode: EmailCode,
) {
  // The refusal is returned, since throwing would roll the counted failure back.
  const refusal = await context.database.runTransaction(async transaction => {
    const {now, codes, dailyAttemptCount} = await lockAddressCodes(
      context,
      transaction,
      emailCode.email,
    );
    const latestCode = codes.find(code => code.status !== 'sending');
    if (!latestCode || !isCodeLive(latestCode, now)) {
      return new ApiError(
        'code_expired',
        'email has no live code; request a new one',
        {field: 'code'},
      );
    }
    if (areHashesEqual(hashCode(context, emailCode), latestCode.codeHash)) {
      await setCodeStatus(transaction, latestCode.id, 'consumed');
      return null;
    }
    await incrementFailureCount(transaction, latestCode.id);
    return new ApiError(
      'code_incorrect',
      'code does not match the latest code sent to email',
      {
        field: 'code',
        remainingAttemptCount:
          Math.min(
            maxFailuresPerCode - latestCode.failureCount,
            dailyAttemptCount,
          ) - 1,
      },
    );
  });
  if (refusal) {
    throw refusal;
  }
}

export function deleteExpiredCodes({database, getCurrentTime}: AppContext) {
  return deleteCodesCreatedBefore(
    database,
    getLimitWindowStart(getCurrentTime()),
  );
}

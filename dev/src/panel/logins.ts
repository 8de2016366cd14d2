import {
  buildUserSummaryJson,
  mapUserSummary,
  type UserSummaryRow,
} from '@samewhere/server/features/profiles/userSummary';
import type {AppContext} from '@samewhere/server/infrastructure/context';
import {createHttpApi} from '@samewhere/server/test/httpApi';
import type {MailInbox} from '@samewhere/server/test/mailInbox';
import sql from 'sql-template-tag';
import type {DemoLogin, PanelLogin} from './types';

/** Adds the account's current name and photo. A deleted account has neither. */
export async function describeLogin(
  {database, mediaUrls}: AppContext,
  login: DemoLogin,
): Promise<PanelLogin> {
  const row = await database.queryOptionalRow<{summary: UserSummaryRow}>(sql`
    SELECT ${buildUserSummaryJson('profiles')} AS summary
      FROM identities JOIN profiles USING (user_id)
     WHERE provider = 'email' AND subject = ${login.email}`);
  const user = row && mapUserSummary(mediaUrls, row.summary);
  return {
    ...login,
    displayName: user?.displayName ?? login.email,
    avatarUrl: user?.avatar?.thumbnailUrl ?? null,
  };
}

/** Signs in through the public routes, with the code from the inbox. */
export async function signInByEmail(
  context: AppContext,
  inbox: MailInbox,
  email: string,
) {
  // Used codes count towards the hourly limit, which switching roles would reach.
  await context.database.execute(
    sql`DELETE FROM sign_in_codes WHERE status = 'consumed'`,
  );
  const api = createHttpApi(context.config.publicUrl);
  await api.requestEmailCode({body: {email}});
  return api.verifyEmailCode({
    body: {email, code: inbox.getLatestSignInCode(email)},
  });
}

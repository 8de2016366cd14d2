import sql from 'sql-template-tag';
import type {Database} from '../../infrastructure/database/database';

/** Creates the account when `email` has none, so that the first admin can be named before signing in. */
export async function grantAdminRole(database: Database, email: string) {
  if (await setRole(database, email, 'admin')) {
    return {isNewAccount: false};
  }
  await database.execute(sql`
    WITH new_user AS (INSERT INTO users (role) VALUES ('admin') RETURNING id)
    INSERT INTO identities (provider, subject, user_id) SELECT 'email', ${email}, id FROM new_user`);
  return {isNewAccount: true};
}

/** Returns whether an account with `email` exists. */
export async function setRole(
  database: Database,
  email: string,
  role: 'user' | 'admin',
) {
  const rowCount = await database.execute(sql`
    UPDATE users SET role = ${role}
     WHERE id = (SELECT user_id FROM identities WHERE provider = 'email' AND subject = ${email})`);
  return rowCount === 1;
}

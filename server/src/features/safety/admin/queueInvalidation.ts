import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import type {Transaction} from '../../../infrastructure/database/database';

export async function invalidateAdminQueue(
  context: AppContext,
  transaction: Transaction,
) {
  const {adminIds} = await transaction.queryRow<{adminIds: string[]}>(
    sql`SELECT ARRAY(SELECT id FROM users WHERE role = 'admin') AS admin_ids`,
  );
  transaction.runAfterCommit(() =>
    context.realtime.invalidateResources(adminIds, ['admin']),
  );
}

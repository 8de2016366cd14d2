import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';

export interface CodeRow {
  id: number;
  codeHash: string;
  status: 'sending' | 'sent' | 'consumed';
  failureCount: number;
  createdAt: string;
}

/** Newest first. */
export function listCodes(
  queryable: Queryable,
  emailHash: string,
  createdAfter: Date,
) {
  return queryable.queryRows<CodeRow>(sql`
    SELECT id, code_hash, status, failure_count, created_at
      FROM sign_in_codes WHERE email_hash = ${emailHash} AND created_at > ${createdAfter} ORDER BY id DESC`);
}

export async function insertCode(
  queryable: Queryable,
  code: {
    emailHash: string;
    ipAddressHash: string;
    codeHash: string;
    createdAt: Date;
  },
) {
  const {id} = await queryable.queryRow<{id: number}>(sql`
    INSERT INTO sign_in_codes (email_hash, ip_address_hash, code_hash, created_at)
    VALUES (${code.emailHash}, ${code.ipAddressHash}, ${code.codeHash}, ${code.createdAt}) RETURNING id`);
  return id;
}

export async function setCodeStatus(
  queryable: Queryable,
  codeId: number,
  status: CodeRow['status'],
) {
  await queryable.execute(
    sql`UPDATE sign_in_codes SET status = ${status} WHERE id = ${codeId}`,
  );
}

export async function incrementFailureCount(
  queryable: Queryable,
  codeId: number,
) {
  await queryable.execute(
    sql`UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE id = ${codeId}`,
  );
}

export async function deleteCode(queryable: Queryable, codeId: number) {
  await queryable.execute(sql`DELETE FROM sign_in_codes WHERE id = ${codeId}`);
}

export async function deleteCodesCreatedBefore(
  queryable: Queryable,
  cutoff: Date,
) {
  await queryable.execute(
    sql`DELETE FROM sign_in_codes WHERE created_at <= ${cutoff}`,
  );
}

import sql, {raw} from 'sql-template-tag';
import type {Database} from '../../src/infrastructure/database/database';

interface Table {
  name: string;
  columns: string;
}

let snapshotCount = 0;

/** Copies every table, so that thousands of requests can each start from one arranged state. */
export async function createDatabaseSnapshot(database: Database) {
  const schema = `snapshot_${++snapshotCount}`;
  const tables = await database.queryRows<Table>(sql`
    SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
      FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER' GROUP BY table_name`);
  await database.execute(raw(`CREATE SCHEMA ${schema}`));
  for (const {name} of tables) {
    await database.execute(
      raw(`CREATE TABLE ${schema}.${name} AS TABLE ${name}`),
    );
  }

  // Foreign keys are checked at the end of a statement, so the order of the tables within one is irrelevant.
  const combineStatements = (buildStatement: (table: Table) => string) =>
    raw(
      `WITH ${tables.map((table, index) => `step_${index} AS (${buildStatement(table)})`).join()} SELECT`,
    );
  const deletion = combineStatements(({name}) => `DELETE FROM ${name}`);
  const insertion = combineStatements(
    ({name, columns}) =>
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM ${schema}.${name}`,
  );
  const comparisons = tables.map(
    ({
      name,
    }) => `SELECT '${name}' AS name WHERE EXISTS (TABLE ${name} EXCEPT TABLE ${schema}.${name})
                                             OR EXISTS (TABLE ${schema}.${name} EXCEPT TABLE ${name})`,
  );

  return {
    async listChangedTables() {
      const rows = await database.queryRows<{name: string}>(
        raw(comparisons.join(' UNION ALL ')),
      );
      return rows.map(row => row.name);
    },
    restoreTables: () =>
      database.runTransaction(async transaction => {
        await transaction.execute(deletion);
        await transaction.execute(insertion);
      }),
  };
}

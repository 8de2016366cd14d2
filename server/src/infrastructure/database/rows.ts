import pg from 'pg';

const {DATE, INT8, TIMESTAMPTZ} = pg.types.builtins;

export const typeParsers = new pg.TypeOverrides();
// pg's default, local midnight, can shift a birth date by a day.
typeParsers.setTypeParser(DATE, text => text);
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());

function convertToCamelCase(columnName: string) {
  return columnName.replace(/_([a-z])/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

export function mapRows<Row>({fields, rows}: pg.QueryArrayResult<unknown[]>) {
  const keys = fields.map(field => convertToCamelCase(field.name));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row as Row;
  });
}

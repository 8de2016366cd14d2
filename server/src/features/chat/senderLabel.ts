import sql, {raw} from 'sql-template-tag';

/** SQL for the `SenderLabel`, as JSON, of a `tribe_members` row. */
export function buildSenderLabelJson(memberAlias: string) {
  const member = raw(memberAlias);
  return sql`json_strip_nulls(json_build_object(
    'name', (SELECT display_name FROM profiles WHERE user_id = ${member}.user_id),
    'role', nullif(${member}.role, 'member')))`;
}

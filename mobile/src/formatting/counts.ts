const MAX_BADGE_COUNT = 99;

/** "2,000" */
export function formatInteger(value: number) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 member", "1,200 members", or "3 people" with an explicit `plural`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "7", "99+" */
export function formatBadgeCount(count: number) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

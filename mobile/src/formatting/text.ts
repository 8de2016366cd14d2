export const DELETED_USER_NAME = 'Deleted user';
export const HIDDEN_USER_NAME = 'Hidden member';

/** Cuts by code points, which is how the contract measures length. */
export function truncateText(text: string, maxLength: number) {
  return Array.from(text).slice(0, maxLength).join('');
}

import {idSchema} from '@samewhere/contract';

export type LinkTarget =
  | {name: 'EventDetail'; params: {eventId: string}}
  | {name: 'TribeInvite'; params: {inviteCode: string}};

const APP_SCHEME_PREFIX = 'samewhere://';

/** Resolves `samewhere://events/ID` and `samewhere://invites/CODE`, and the server's `/e/ID` and `/i/CODE` pages. */
export function parseDeepLink(
  url: string,
  serverUrl: string,
): LinkTarget | null {
  const prefix = [APP_SCHEME_PREFIX, `${serverUrl}/`].find(candidate =>
    url.startsWith(candidate),
  );
  const [kind, id = ''] = prefix ? url.slice(prefix.length).split(/[/?#]/) : [];
  if ((kind === 'events' || kind === 'e') && idSchema.safeParse(id).success) {
    return {name: 'EventDetail', params: {eventId: id}};
  }
  if ((kind === 'invites' || kind === 'i') && /^[\w-]+$/.test(id)) {
    return {name: 'TribeInvite', params: {inviteCode: id}};
  }
  return null;
}

import type {Tribe} from '@samewhere/contract';
import {useSystemActions} from '../../platform';

/** Returns a function that opens the system's share sheet with a tribe's invite link. */
export function useShareInvite() {
  const {shareLink} = useSystemActions();
  return ({name, inviteUrl}: Tribe) => {
    const title = `Join ${name} on Samewhere`;
    if (inviteUrl) {
      shareLink({url: inviteUrl, title, message: title});
    }
  };
}

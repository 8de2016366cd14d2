import type {Tribe} from '@samewhere/contract';
import {usePlatform} from '../../platform';
import {useToast} from '../../ui';

/** Returns a function that opens the system's share sheet with a tribe's invite link. */
export function useShareInvite() {
  const {share} = usePlatform();
  const {showToast} = useToast();
  return ({name, inviteUrl}: Tribe) => {
    const title = `Join ${name} on Samewhere`;
    if (inviteUrl) {
      share
        .shareLink({url: inviteUrl, title, message: title})
        .catch(() =>
          showToast("Couldn't open sharing. Try again.", {tone: 'danger'}),
        );
    }
  };
}

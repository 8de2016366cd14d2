import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {usePlatform} from '../../platform';
import {useAccountSession} from '../../services';
import {useUploadFile} from '../media/useUploadFile';
import {useTribeUpdates} from '../tribes/useTribeUpdates';
import {ChatClientContext} from './contexts';
import {createChatClient} from './sync/chatClient';
import {systemClock} from './sync/dependencies';
import {refetchUnreadCounts} from './unread/tribeListCache';
import {useTribeDigests} from './unread/useTribeDigests';

/** Runs the account's chat client, and keeps the Tribes list and badge live on every screen. */
export function ChatProvider({children}: PropsWithChildren) {
  const queryClient = useQueryClient();
  const account = useAccountSession();
  const {crashReporter} = usePlatform();
  const uploadFile = useUploadFile();
  const [client] = useState(() =>
    createChatClient({
      ...account,
      uploadFile,
      clock: systemClock,
      reportError: error => crashReporter.recordError(error),
    }),
  );

  useEffect(
    () => client.startClient(() => refetchUnreadCounts(queryClient)),
    [client, queryClient],
  );
  useTribeUpdates();
  useTribeDigests(client.readMarkers.getReadSequence);

  return <ChatClientContext value={client}>{children}</ChatClientContext>;
}

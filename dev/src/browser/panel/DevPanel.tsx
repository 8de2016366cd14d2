import type {Session} from '@samewhere/contract';
import {
  QueryClient,
  QueryClientProvider,
  useQuery,
} from '@tanstack/react-query';
import {useRef} from 'react';
import appIconUrl from '../appIcon.svg';
import {LAUNCH_SESSION_KEY} from '../launchState';
import {DeviceSection} from './DeviceSection';
import {InboxSection} from './InboxSection';
import {LoginSection} from './LoginSection';
import './panel.css';
import {fetchPanelData} from './panelApi';

const POLL_INTERVAL_MS = 1000;

const queryClient = new QueryClient();

function PanelSections({onSignIn}: {onSignIn(session: Session): void}) {
  const {data, isError} = useQuery({
    queryKey: ['system', 'devPanel'],
    queryFn: fetchPanelData,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
  return (
    <>
      {isError && <p role="alert">The dev server is not responding.</p>}
      {data && (
        <>
          <LoginSection
            logins={data.logins}
            scriptedNames={data.scriptedNames}
            onSignIn={onSignIn}
          />
          <InboxSection mails={data.mails} />
          <DeviceSection pushScript={data.pushScript} />
        </>
      )}
    </>
  );
}

export function DevPanel() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function restartWithSession(session: Session) {
    sessionStorage.setItem(LAUNCH_SESSION_KEY, JSON.stringify(session));
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <QueryClientProvider client={queryClient}>
      <main className="preview">
        <iframe ref={frameRef} src="/" title="Samewhere" />
        <aside className="panel" aria-label="Dev panel">
          <header>
            <img src={appIconUrl} alt="" width={44} height={44} />
            <div>
              <h1>Samewhere</h1>
              <small>Each browser tab is its own phone.</small>
            </div>
            <a className="button" href="/" target="_blank" rel="noopener">
              New phone
            </a>
          </header>
          <PanelSections onSignIn={restartWithSession} />
        </aside>
      </main>
    </QueryClientProvider>
  );
}

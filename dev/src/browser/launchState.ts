import {sessionSchema, type Session} from '@samewhere/contract';

/** The sessionStorage key of a session for the app to adopt at its next start. */
export const LAUNCH_SESSION_KEY = 'launchSession';

export function takeLaunchSession(): Session | null {
  const json = sessionStorage.getItem(LAUNCH_SESSION_KEY);
  sessionStorage.removeItem(LAUNCH_SESSION_KEY);
  return json ? sessionSchema.parse(JSON.parse(json)) : null;
}

/** Reads `?link=` and removes it, so that a reload does not open it again. */
export function takeLaunchLink(): string | null {
  const {history, location} = window.top ?? window;
  const link = new URLSearchParams(location.search).get('link');
  history.replaceState(null, '', location.pathname);
  return link;
}

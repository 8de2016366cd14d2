import type {AppNotification} from '@samewhere/contract';

/** What a phone's operating system would deliver to the app. */
export interface SystemEvents {
  'system:fontScale': number;
  'system:link': string;
  'system:push': AppNotification;
}

// The panel and the app in its iframe share the top window.
const eventTarget: EventTarget = window.top ?? window;

export function emitSystemEvent<Name extends keyof SystemEvents>(
  name: Name,
  detail: SystemEvents[Name],
) {
  eventTarget.dispatchEvent(new CustomEvent(name, {detail}));
}

export function subscribeToSystemEvent<Name extends keyof SystemEvents>(
  name: Name,
  listener: (detail: SystemEvents[Name]) => void,
) {
  // Only emitSystemEvent dispatches events with these names.
  const handleEvent = (event: Event) =>
    listener((event as CustomEvent<SystemEvents[Name]>).detail);
  eventTarget.addEventListener(name, handleEvent);
  return () => eventTarget.removeEventListener(name, handleEvent);
}

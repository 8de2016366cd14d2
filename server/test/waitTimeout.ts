/** Bounds every wait for an event or a condition. Only a failing test reaches it, also on an overloaded machine. */
export const WAIT_TIMEOUT_MS = 45_000;

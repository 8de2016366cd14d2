export const MEDIA_ACCESS_DENIED_KEY = 'isMediaAccessDenied';

export function isMediaAccessDenied(): boolean {
  return sessionStorage.getItem(MEDIA_ACCESS_DENIED_KEY) === 'true';
}

export function setMediaAccessDenied(isDenied: boolean) {
  sessionStorage.setItem(MEDIA_ACCESS_DENIED_KEY, String(isDenied));
}

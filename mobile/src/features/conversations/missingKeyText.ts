export const MISSING_KEY_TEXT =
  'This person must open the app to receive messages.';

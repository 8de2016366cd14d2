/** Where the browser stand-in for Apple's sheet gets a credential. */
export const AUTHORIZE_PATH = '/dev/apple/authorize';

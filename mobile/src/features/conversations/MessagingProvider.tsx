import type {PropsWithChildren} from 'react';

export function MessagingProvider({children}: PropsWithChildren) {
  return children;
}

import type {PropsWithChildren} from 'react';

export function ChatProvider({children}: PropsWithChildren) {
  return children;
}

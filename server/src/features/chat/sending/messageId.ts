import {hash} from 'node:crypto';
import {createMessageIdDeriver} from '@samewhere/contract';

export const deriveMessageId = createMessageIdDeriver(text =>
  hash('sha256', text),
);

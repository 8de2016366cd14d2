import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {createMessageIdDeriver} from '@samewhere/contract';

export const deriveMessageId = createMessageIdDeriver(text =>
  bytesToHex(sha256(text)),
);

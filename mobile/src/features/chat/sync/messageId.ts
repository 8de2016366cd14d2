import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {createMessageIdDeriver} from '@samewhere/contract';

export const deriveMessageId = createMessageIdDeriver(text =>
  bytesToHex(sha256(utf8ToBytes(text))),
);

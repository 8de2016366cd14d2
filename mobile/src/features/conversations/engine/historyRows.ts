import {z} from 'zod';
import type {EncryptedStorage} from '../crypto/encryptedStorage';
import {
  EMPTY_PEER_RECORD,
  historyEntrySchema,
  peerRecordSchema,
  type HistoryEntry,
  type LocalMessage,
  type PeerRecord,
} from './records';

export type MessageKey = Pick<LocalMessage, 'id' | 'isOwn'>;
export type HistoryRows = ReturnType<typeof createHistoryRows>;

const PEER_IDS_ROW = 'peers';
const peerIdsSchema = z.array(z.string());
const indexSchema = z.int();

const getPeerRowName = (peerId: string) => `peer:${peerId}`;
const getEntryRowName = (peerId: string, index: number) =>
  `entry:${peerId}:${index}`;
const getIndexRowName = (peerId: string, {id, isOwn}: MessageKey) =>
  `index:${peerId}:${isOwn ? 'own' : 'peer'}:${id}`;

function listEntryRowNames(
  peerId: string,
  startIndex: number,
  endIndex: number,
) {
  return Array.from({length: endIndex - startIndex}, (_, offset) =>
    getEntryRowName(peerId, startIndex + offset),
  );
}

/** The storage layout: a row for each peer, a row for each entry, and a row that maps each message id to its index. */
export function createHistoryRows({
  readRow,
  writeRow,
  removeRows,
}: EncryptedStorage) {
  async function readPeerRecord(peerId: string) {
    const record = await readRow(getPeerRowName(peerId), peerRecordSchema);
    return [peerId, record ?? EMPTY_PEER_RECORD] as const;
  }

  return {
    async readPeerRecords() {
      const peerIds = (await readRow(PEER_IDS_ROW, peerIdsSchema)) ?? [];
      return Object.fromEntries(await Promise.all(peerIds.map(readPeerRecord)));
    },
    writePeerIds: (peerIds: string[]) => writeRow(PEER_IDS_ROW, peerIds),
    writePeerRecord: (peerId: string, record: PeerRecord) =>
      writeRow(getPeerRowName(peerId), record),
    /** Omits deleted and corrupt entries. */
    async readEntries(peerId: string, startIndex: number, endIndex: number) {
      const entries = await Promise.all(
        listEntryRowNames(peerId, startIndex, endIndex).map(name =>
          readRow(name, historyEntrySchema),
        ),
      );
      return entries.filter(entry => entry !== null);
    },
    readMessageIndex: (peerId: string, key: MessageKey) =>
      readRow(getIndexRowName(peerId, key), indexSchema),
    async writeEntry(peerId: string, entry: HistoryEntry) {
      await Promise.all([
        writeRow(getEntryRowName(peerId, entry.index), entry),
        entry.kind === 'message' &&
          writeRow(getIndexRowName(peerId, entry), entry.index),
      ]);
    },
    /** Keeps the index rows, so that a deleted message cannot be replayed. */
    removeEntries: (peerId: string, startIndex: number, endIndex: number) =>
      removeRows(listEntryRowNames(peerId, startIndex, endIndex)),
  };
}

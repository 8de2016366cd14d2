import {UPLOAD_LIMITS} from '@samewhere/contract';
import {
  EncodedPacketSink,
  type EncodedPacket,
  type InputTrack,
} from 'mediabunny';
import {createTooLargeError} from './errors';

export interface TrackCopy {
  track: InputTrack;
  writePacket(packet: EncodedPacket): Promise<void>;
}

/** Copies all packets, interleaved by time so that a player can stream the result, and moves `startSeconds` to 0. */
export async function copyPackets(copies: TrackCopy[], startSeconds: number) {
  const cursors = await Promise.all(
    copies.map(async copy => {
      const sink = new EncodedPacketSink(copy.track);
      return {copy, sink, packet: await sink.getFirstPacket()};
    }),
  );
  let byteCount = 0;
  while (true) {
    const cursor = cursors.reduce((earliest, candidate) =>
      getTimestamp(candidate.packet) < getTimestamp(earliest.packet)
        ? candidate
        : earliest,
    );
    const {copy, sink, packet} = cursor;
    if (!packet) {
      return;
    }
    // A sample table can list the same bytes many times, so the size of the source does not bound the output.
    byteCount += packet.byteLength;
    if (byteCount > UPLOAD_LIMITS.maxVideoBytes) {
      throw createTooLargeError('video');
    }
    await copy.writePacket(
      packet.clone({timestamp: packet.timestamp - startSeconds}),
    );
    cursor.packet = await sink.getNextPacket(packet);
  }
}

function getTimestamp(packet: EncodedPacket | null) {
  return packet?.timestamp ?? Infinity;
}

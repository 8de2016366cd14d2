// A minimal H.264 baseline encoder (ITU-T H.264, section 7.3). It writes uncompressed I_PCM macroblocks,
// so tests get a playable video without a codec library.

const MACROBLOCK_SIZE = 16;

function encodeExpGolomb(value: number) {
  const bits = (value + 1).toString(2);
  return '0'.repeat(bits.length - 1) + bits;
}

/** Packs syntax elements into whole bytes. A number is Exp-Golomb coded and a string holds literal bits. */
function packBits(...elements: (number | string)[]) {
  const bits = elements
    .map(element =>
      typeof element === 'number' ? encodeExpGolomb(element) : element,
    )
    .join('');
  return Buffer.from(
    (bits.match(/.{1,8}/g) ?? []).map(byte => parseInt(byte.padEnd(8, '0'), 2)),
  );
}

function createNalUnit(header: number, parts: Buffer[]) {
  const unit = Buffer.concat([
    Buffer.of(0, 0, 0, 0, header),
    ...parts,
    Buffer.of(0x80),
  ]);
  unit.writeUInt32BE(unit.length - 4);
  return unit;
}

/** `width` and `height` must be multiples of 16. */
export function createH264Encoder(width: number, height: number) {
  const columnCount = width / MACROBLOCK_SIZE;
  const rowCount = height / MACROBLOCK_SIZE;
  const profile = [0x42, 0xc0, 0x1f];
  const sequenceParameters = [
    0x67,
    ...profile,
    ...packBits(0, 0, 2, 1, '0', columnCount - 1, rowCount - 1, '11001'),
  ];
  const pictureParameters = [
    0x68,
    ...packBits(0, 0, '00', 0, 0, 0, '000', 0, 0, 0, '0001'),
  ];
  const description = Uint8Array.from(
    [
      [1, ...profile, 0xff],
      [0xe1, 0, sequenceParameters.length, ...sequenceParameters],
      [1, 0, pictureParameters.length, ...pictureParameters],
    ].flat(),
  );

  /** Returns a key frame of one colour, padded with filler data to about `minByteCount`. */
  function encodeFrame(frameIndex: number, minByteCount: number) {
    const samples = Buffer.concat([
      Buffer.alloc(256, 64 + ((frameIndex * 8) % 128)),
      Buffer.alloc(128, 170),
    ]);
    const sliceHeader = [0, 7, 0, '0000', frameIndex % 2, '00', 0];
    const macroblocks = Array.from(
      {length: columnCount * rowCount},
      (_, index) => [
        packBits(...(index === 0 ? sliceHeader : []), 25),
        samples,
      ],
    );
    const slice = createNalUnit(0x65, macroblocks.flat());
    const filler = createNalUnit(0x0c, [
      Buffer.alloc(Math.max(minByteCount - slice.length, 0), 0xff),
    ]);
    return Buffer.concat([slice, filler]);
  }

  return {
    decoderConfig: {
      codec: 'avc1.42c01f',
      codedWidth: width,
      codedHeight: height,
      description,
    },
    encodeFrame,
  };
}

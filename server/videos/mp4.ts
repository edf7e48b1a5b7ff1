import {BufferSource, EncodedPacketSink, Input, MP4} from 'mediabunny';

export interface EncodedClip {
  width: number;
  height: number;
  /** The decoder's settings. */
  avcC: Buffer;
  data: Buffer;
  frameSizes: number[];
  keyFrames: number[];
}

export async function readClip(bytes: Uint8Array): Promise<EncodedClip> {
  const track = await new Input({
    source: new BufferSource(bytes),
    formats: [MP4],
  }).getPrimaryVideoTrack();
  const config = await track?.getDecoderConfig();
  if (!track || !config?.codec.startsWith('avc1')) throw new Error('A clip is not H.264.');
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    if (packet.timestamp < (packets.at(-1)?.timestamp ?? 0))
      throw new Error('A clip has B-frames.');
    packets.push(packet);
  }
  return {
    width: track.codedWidth,
    height: track.codedHeight,
    avcC: Buffer.from(config.description as Uint8Array),
    data: Buffer.concat(packets.map(({data}) => data)),
    frameSizes: packets.map(({data}) => data.length),
    keyFrames: packets.flatMap(({type}, frame) => (type === 'key' ? frame : [])),
  };
}

function words(values: number[]) {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

function box(type: string, ...parts: Buffer[]) {
  const size = parts.reduce((total, part) => total + part.length, 8);
  return Buffer.concat([words([size]), Buffer.from(type), ...parts]);
}

const table = (type: string, columns: number, values: number[]) =>
  box(type, words([0, values.length / columns]), words(values));

/** 1 in 16.16 fixed point. */
const ONE = 0x10000;
const IDENTITY = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const FULL_VOLUME = 0x01000000;
const NO_LANGUAGE = 0x55c40000;
const TRUE_COLOUR = 0x0018ffff;

const sampleEntry = ({width, height, avcC}: EncodedClip) =>
  box(
    'avc1',
    words([0, 1, 0, 0, 0, 0, width * ONE + height, 72 * ONE, 72 * ONE, 0]),
    Buffer.of(0, 1),
    Buffer.alloc(32),
    words([TRUE_COLOUR]),
    box('avcC', avcC),
  );

function movieBox({width, height}: EncodedClip, fps: number, frames: number, sampleTable: Buffer) {
  const media = box(
    'mdia',
    box('mdhd', words([0, 0, 0, fps, frames, NO_LANGUAGE])),
    box('hdlr', words([0, 0]), Buffer.from('vide'), Buffer.alloc(13)),
    box(
      'minf',
      box('vmhd', words([1, 0, 0])),
      box('dinf', box('dref', words([0, 1]), box('url ', words([1])))),
      sampleTable,
    ),
  );
  return box(
    'moov',
    box(
      'mvhd',
      words([0, 0, 0, fps, frames, ONE, FULL_VOLUME, 0, 0, ...IDENTITY, 0, 0, 0, 0, 0, 0, 2]),
    ),
    box(
      'trak',
      box(
        'tkhd',
        words([3, 0, 0, 1, 0, frames, 0, 0, 0, 0, ...IDENTITY, width * ONE, height * ONE]),
      ),
      media,
    ),
  );
}

/**
 * One MP4 of clips in order, without re-encoding. Each clip is stored once, and a repeat is a chunk
 * offset to the same bytes, which no muxer offers: hours of stitches stay a few megabytes.
 */
export function joinClips(order: EncodedClip[], fps: number) {
  const stored = [...new Set(order)];
  const first = stored[0]!;
  if (stored.some(({avcC}) => !avcC.equals(first.avcC)))
    throw new Error('The clips were encoded with different settings.');

  let dataLength = 0;
  const layout = new Map(
    stored.map(clip => {
      const offset = dataLength;
      dataLength += clip.data.length;
      return [clip, {offset, sizes: words(clip.frameSizes)}];
    }),
  );
  let frames = 0;
  const keyFrames: number[] = [];
  for (const clip of order) {
    for (const frame of clip.keyFrames) keyFrames.push(frames + frame + 1);
    frames += clip.frameSizes.length;
  }

  const sampleTable = box(
    'stbl',
    box('stsd', words([0, 1]), sampleEntry(first)),
    table('stts', 2, [frames, 1]),
    table('stss', 1, keyFrames),
    table(
      'stsc',
      3,
      order.flatMap((clip, chunk) => [chunk + 1, clip.frameSizes.length, 1]),
    ),
    box('stsz', words([0, 0, frames]), Buffer.concat(order.map(clip => layout.get(clip)!.sizes))),
    table(
      'stco',
      1,
      order.map(() => 0),
    ),
  );
  const file = Buffer.concat([
    box('ftyp', Buffer.from('isom'), words([512]), Buffer.from('isomavc1mp41')),
    movieBox(first, fps, frames, sampleTable),
    box('mdat', ...stored.map(({data}) => data)),
  ]);

  // The chunk offsets end the header, and are known only now that its length is.
  const dataStart = file.length - dataLength;
  const offsets = words(order.map(clip => dataStart + layout.get(clip)!.offset));
  offsets.copy(file, dataStart - 8 - offsets.length);
  return file;
}

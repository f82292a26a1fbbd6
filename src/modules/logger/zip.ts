import { gzipSync, Inflate } from 'fflate';
import { rawText } from './csv/table';
import { LoggerError } from './loggerError';
import type { Pace } from './pace';

// fflate's `unzipSync` believes the size that a zip declares, cannot be stopped while it unpacks,
// and checks no checksum. So fflate only inflates, and the directory is read here, by the offsets
// in section 4.3 of PKWARE's APPNOTE.

export interface ZipMember {
  path: string;
  isStored: boolean;
  checksum: number;
  packed: Uint8Array;
}

const MAX_MEMBERS = 2500;
/** The record that ends a zip, with the longest comment that may follow it. */
const MAX_END_BYTES = 22 + 0xffff;
/** Deflate packs a thousand bytes into one at most, so this bounds a step's work. */
const STEP_BYTES = 32;
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;

function uint16(bytes: Uint8Array, at: number): number {
  return (bytes[at] ?? 0) + 0x100 * (bytes[at + 1] ?? 0);
}

function uint32(bytes: Uint8Array, at: number): number {
  return uint16(bytes, at) + 0x10000 * uint16(bytes, at + 2);
}

/** A gzip file ends with the same checksum as a zip keeps. */
function crc32(bytes: Uint8Array): number {
  return uint32(gzipSync(bytes, { level: 0 }).subarray(-8), 0);
}

export function isZip(bytes: Uint8Array): boolean {
  return ['PK\x03\x04', 'PK\x05\x06'].includes(rawText(bytes, 0, 4));
}

function directoryStart(zip: Uint8Array): number {
  const tail = zip.subarray(-MAX_END_BYTES);
  const text = rawText(tail, 0, tail.length);
  const end = text.lastIndexOf('PK\x05\x06');
  if (end < 0 || end + 22 > tail.length) throw new LoggerError('cutOff');
  const start = uint32(tail, end + 16);
  return start === SEE_ZIP64 ? uint32(tail, text.lastIndexOf('PK\x06\x06') + 48) : start;
}

/** Zip64 moves any of these three into an extra field of the entry, in this order. */
function sizesAndOffset(entry: Uint8Array): number[] {
  const extra = entry.subarray(46 + uint16(entry, 28)).subarray(0, uint16(entry, 30));
  let at = 0;
  while (at < extra.length && uint16(extra, at) !== ZIP64_FIELD) at += 4 + uint16(extra, at + 2);
  let moved = 0;
  return [24, 20, 42]
    .map((field) => uint32(entry, field))
    .map((value) => (value === SEE_ZIP64 ? uint32(extra, at + 4 + 8 * moved++) : value));
}

function memberOf(entry: Uint8Array, zip: Uint8Array): ZipMember {
  const [, packedSize = 0, header = 0] = sizesAndOffset(entry);
  const data = header + 30 + uint16(zip, header + 26) + uint16(zip, header + 28);
  return {
    path: rawText(entry, 46, uint16(entry, 28)),
    isStored: uint16(entry, 10) === 0,
    checksum: uint32(entry, 16),
    packed: zip.subarray(data, data + packedSize),
  };
}

/** From the central directory, since a phone writes a member's size only after its data. */
export async function listMembers(zip: Uint8Array, pace: Pace): Promise<ZipMember[]> {
  const members: ZipMember[] = [];
  let at = directoryStart(zip);
  while (rawText(zip, at, 4) === 'PK\x01\x02') {
    if (members.length >= MAX_MEMBERS) throw new LoggerError('foreignZip');
    await pace(0);
    members.push(memberOf(zip.subarray(at), zip));
    at += 46 + uint16(zip, at + 28) + uint16(zip, at + 30) + uint16(zip, at + 32);
  }
  if (rawText(zip, at, 2) !== 'PK') throw new LoggerError('damaged');
  return members;
}

async function inflate(
  packed: Uint8Array,
  maxBytes: number,
  pace: Pace,
): Promise<Uint8Array | null> {
  const bytes = new Uint8Array(maxBytes);
  let length = 0;
  const stream = new Inflate((chunk) => {
    if (length + chunk.length <= maxBytes) bytes.set(chunk, length);
    length += chunk.length;
  });

  for (let at = 0; at < Math.min(packed.length, 2 * maxBytes); at += STEP_BYTES) {
    await pace(0);
    try {
      stream.push(packed.subarray(at, at + STEP_BYTES));
    } catch {
      throw new LoggerError('damaged');
    }
    if (length > maxBytes) return null;
  }
  return bytes.subarray(0, length);
}

/** Gives `null` as soon as the member outgrows `maxBytes`, whatever size the zip declares. */
export async function unpack(
  { isStored, packed, checksum }: ZipMember,
  maxBytes: number,
  pace: Pace,
): Promise<Uint8Array | null> {
  const bytes = isStored ? packed : await inflate(packed, maxBytes, pace);
  if (!bytes || bytes.length > maxBytes) return null;
  if (crc32(bytes) !== checksum) throw new LoggerError('damaged');
  return bytes;
}

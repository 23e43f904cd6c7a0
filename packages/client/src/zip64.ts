const MOST_PLAIN_ENTRIES = 0xfffe;
const END_RECORD_BYTES = 22;
const ZIP64_RECORD_BYTES = 56;
const ZIP64_LOCATOR_BYTES = 20;

/**
 * jszip counts entries in 16 bits, and a program that trusts the count would unpack only part of a
 * large wiki. This puts the ZIP64 records (APPNOTE 4.3.14 and 4.3.15) before its last chunk, the
 * end record. The upper halves of their 64-bit fields stay zero.
 */
export function withEntryCount(chunks: Uint8Array[], entries: number): Uint8Array[] {
  const end = chunks.at(-1);
  if (entries <= MOST_PLAIN_ENTRIES || !end) return chunks;
  if (end.length !== END_RECORD_BYTES)
    throw new Error("The zip does not close with its end record");

  const tail = new Uint8Array(ZIP64_RECORD_BYTES + ZIP64_LOCATOR_BYTES + END_RECORD_BYTES);
  tail.set(end, ZIP64_RECORD_BYTES + ZIP64_LOCATOR_BYTES);
  const record = new DataView(tail.buffer);
  const locator = new DataView(tail.buffer, ZIP64_RECORD_BYTES);
  const endRecord = new DataView(tail.buffer, ZIP64_RECORD_BYTES + ZIP64_LOCATOR_BYTES);
  const directoryBytes = endRecord.getUint32(12, true);
  const directoryStart = endRecord.getUint32(16, true);

  record.setUint32(0, 0x06064b50, true);
  record.setUint32(4, ZIP64_RECORD_BYTES - 12, true);
  record.setUint16(12, 45, true);
  record.setUint16(14, 45, true);
  record.setUint32(24, entries, true);
  record.setUint32(32, entries, true);
  record.setUint32(40, directoryBytes, true);
  record.setUint32(48, directoryStart, true);

  locator.setUint32(0, 0x07064b50, true);
  locator.setUint32(8, directoryStart + directoryBytes, true);
  locator.setUint32(16, 1, true);

  endRecord.setUint32(8, 0xffffffff, true);
  return [...chunks.slice(0, -1), tail];
}

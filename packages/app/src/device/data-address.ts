/** A call takes only so many arguments. */
const BYTES_PER_CALL = 8192;

export function dataAddress({ type, bytes }: { type: string; bytes: Uint8Array }): string {
  let text = "";
  for (let at = 0; at < bytes.length; at += BYTES_PER_CALL) {
    text += String.fromCharCode(...bytes.subarray(at, at + BYTES_PER_CALL));
  }
  return `data:${type};base64,${btoa(text)}`;
}

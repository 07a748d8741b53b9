/**
 * Returns the bytes of the typed `array` as a string, two to a UTF-16 code unit. Hermes stores such
 * a string unchanged in its bytecode, where base64 would take a third more.
 */
export function encodeArray({ buffer }) {
  if (buffer.byteLength % 2 !== 0) {
    throw new Error(`The byte length of array must be even, not ${buffer.byteLength}`);
  }
  return Buffer.from(buffer).toString('utf16le');
}

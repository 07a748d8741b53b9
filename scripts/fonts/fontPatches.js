import { create as parseFont } from 'fontkit';

// Byte offsets follow the OpenType specification's table layouts.
const TABLE_RECORDS_OFFSET = 12;
const TABLE_RECORD_SIZE = 16;
const ARGUMENTS_ARE_WORD_OFFSETS = 0x0003;
const LAST_CODE_POINT = 0xffff;

const SUBSCRIPT_TWO = '₂';
const SUBSCRIPT_BASELINE = -110;
/** The outline that is lowered, and the glyph of equal width that is overwritten to hold it. */
export const SUBSCRIPT_SOURCE_CHARACTERS = '²³';

const packWords = (values) => Buffer.from(Uint16Array.from(values).buffer).swap16();

function getTableOffset(fontBytes, tag) {
  return parseFont(fontBytes).directory.tables[tag].offset;
}

/** Overwrites the ascent and descent, in font units, that iOS, Android and browsers read. */
export function setVerticalMetrics(fontBytes, { ascent, descent }) {
  const patched = Buffer.from(fontBytes);
  packWords([ascent, -descent]).copy(patched, getTableOffset(fontBytes, 'hhea') + 4);
  packWords([ascent, -descent, 0, ascent, descent]).copy(
    patched,
    getTableOffset(fontBytes, 'OS/2') + 68,
  );
  return patched;
}

/** Returns a `cmap` table with one format 4 segment for each `[codePoint, glyphId]`. */
function createCharacterMap(mappings) {
  const segments = [...mappings, [LAST_CODE_POINT, 0]].sort(([left], [right]) => left - right);
  const codePoints = segments.map(([codePoint]) => codePoint);
  const entrySelector = Math.floor(Math.log2(segments.length));
  const searchRange = 2 ** (entrySelector + 1);
  const indexSize = 2 * segments.length;
  const windowsUnicodeHeader = [0, 1, 3, 1, 0, 12];
  return packWords([
    ...windowsUnicodeHeader,
    ...[4, 16 + 4 * indexSize, 0, indexSize, searchRange, entrySelector, indexSize - searchRange],
    ...[...codePoints, 0, ...codePoints],
    ...segments.map(([codePoint, glyphId]) => glyphId - codePoint),
    ...segments.map(() => 0),
  ]);
}

/** Appends `table` and points the record of `tag` at it. Subsetting renews the checksums. */
function replaceTable(fontBytes, tag, table) {
  const patched = Buffer.concat([fontBytes, table]);
  const tableIndex = Object.keys(parseFont(fontBytes).directory.tables).indexOf(tag);
  const recordOffset = TABLE_RECORDS_OFFSET + tableIndex * TABLE_RECORD_SIZE;
  patched.writeUInt32BE(fontBytes.length, recordOffset + 8);
  patched.writeUInt32BE(table.length, recordOffset + 12);
  return patched;
}

/** Noto Sans JP lacks the subscript of "SpO₂". This adds it as a lowered superscript two. */
export function addSubscriptTwo(fontBytes) {
  const font = parseFont(fontBytes);
  const [outline, slot] = font.glyphsForString(SUBSCRIPT_SOURCE_CHARACTERS);
  const { minX, minY, maxX, maxY } = outline.cbox;
  const offsetY = SUBSCRIPT_BASELINE - minY;
  const compositeGlyph = packWords([
    ...[-1, minX, minY + offsetY, maxX, maxY + offsetY],
    ...[ARGUMENTS_ARE_WORD_OFFSETS, outline.id, 0, offsetY],
  ]);
  const patched = Buffer.from(fontBytes);
  compositeGlyph.copy(patched, getTableOffset(fontBytes, 'glyf') + font.loca.offsets[slot.id]);

  const mappings = font.characterSet
    .map((codePoint) => [codePoint, font.glyphForCodePoint(codePoint).id])
    .filter(([, glyphId]) => glyphId !== 0 && glyphId !== slot.id);
  const characterMap = createCharacterMap([...mappings, [SUBSCRIPT_TWO.codePointAt(0), slot.id]]);
  return replaceTable(patched, 'cmap', characterMap);
}

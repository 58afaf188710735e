/** The segments of a plain 32 x 24 JPEG that follow its start marker. */
const IMAGE_SEGMENTS_BASE64 =
  '/9sAQwAbEhQXFBEbFxYXHhwbIChCKyglJShROj0wQmBVZWRfVV1baniZgWpxkHNbXYW1hpCe' +
  'o6utq2eAvMm6pseZqKuk/9sAQwEcHh4oIyhOKytOpG5dbqSkpKSkpKSkpKSkpKSkpKSkpKSk' +
  'pKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSk/8AAEQgAGAAgAwEiAAIRAQMRAf/EABUA' +
  'AQEAAAAAAAAAAAAAAAAAAAAF/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/EABUBAQEAAAAAAAAA' +
  'AAAAAAAAAAAD/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AoALoAAAAAAP/' +
  '2Q==';

export const TEST_JPEG_SIZE = {width: 32, height: 24};

const START_MARKER = [0xff, 0xd8];
const EXIF_MARKER = 0xe1;
const COMMENT_MARKER = 0xfe;
const FIELD_TYPES = {ascii: 2, short: 3, long: 4, rational: 5};

export interface ExifFields {
  orientation?: number;
  /** As EXIF writes it: `2026:03:02 09:41:00`. */
  dateTime?: string;
  utcOffset?: string;
  position?: {lat: number; lng: number};
}

type ExifEntry =
  | {tag: number; type: number; count: number; bytes: number[]}
  | {tag: number; children: ExifEntry[]};

function encodeInteger(value: number, byteCount: number) {
  return Array.from(
    {length: byteCount},
    (_, index) => Math.floor(value / 256 ** (byteCount - 1 - index)) % 256,
  );
}

function encodeText(text: string) {
  return [...text].map(character => character.charCodeAt(0));
}

function encodeSegment(marker: number, body: number[]) {
  return [0xff, marker, ...encodeInteger(body.length + 2, 2), ...body];
}

function buildTextEntries(tag: number, text?: string): ExifEntry[] {
  const bytes = encodeText(`${text}\0`);
  return text
    ? [{tag, type: FIELD_TYPES.ascii, count: bytes.length, bytes}]
    : [];
}

function buildDegreesEntry(tag: number, degrees: number): ExifEntry {
  const fractions = [Math.round(Math.abs(degrees) * 1e6), 1e6, 0, 1, 0, 1];
  const bytes = fractions.flatMap(value => encodeInteger(value, 4));
  return {tag, type: FIELD_TYPES.rational, count: 3, bytes};
}

/** Encodes a TIFF directory that starts at `offset`, followed by its long values. */
function encodeDirectory(entries: ExifEntry[], offset: number): number[] {
  const valuesOffset = offset + 2 + 12 * entries.length + 4;
  const values: number[] = [];
  const table = entries.flatMap(entry => {
    const valueOffset = valuesOffset + values.length;
    const {type, count, bytes} =
      'children' in entry
        ? {
            type: FIELD_TYPES.long,
            count: 1,
            bytes: encodeDirectory(entry.children, valueOffset),
          }
        : entry;
    const isInline = bytes.length <= 4;
    values.push(...(isInline ? [] : bytes));
    return [
      ...encodeInteger(entry.tag, 2),
      ...encodeInteger(type, 2),
      ...encodeInteger(count, 4),
      ...(isInline
        ? [...bytes, 0, 0, 0].slice(0, 4)
        : encodeInteger(valueOffset, 4)),
    ];
  });
  return [...encodeInteger(entries.length, 2), ...table, 0, 0, 0, 0, ...values];
}

/** Inserts an EXIF block into a JPEG that has none. */
export function addExifBlock(jpeg: Uint8Array, fields: ExifFields) {
  const {orientation = 1, dateTime, utcOffset, position} = fields;
  const orientationBytes = encodeInteger(orientation, 2);
  const entries: ExifEntry[] = [
    {tag: 0x0112, type: FIELD_TYPES.short, count: 1, bytes: orientationBytes},
    {
      tag: 0x8769,
      children: [
        ...buildTextEntries(0x9003, dateTime),
        ...buildTextEntries(0x9011, utcOffset),
      ],
    },
  ];
  if (position) {
    entries.push({
      tag: 0x8825,
      children: [
        ...buildTextEntries(1, position.lat < 0 ? 'S' : 'N'),
        buildDegreesEntry(2, position.lat),
        ...buildTextEntries(3, position.lng < 0 ? 'W' : 'E'),
        buildDegreesEntry(4, position.lng),
      ],
    });
  }
  const segment = encodeSegment(EXIF_MARKER, [
    ...encodeText('Exif\0\0MM\0*'),
    ...encodeInteger(8, 4),
    ...encodeDirectory(entries, 8),
  ]);
  const result = new Uint8Array(jpeg.length + segment.length);
  result.set(jpeg, segment.length);
  result.set([...START_MARKER, ...segment]);
  return result;
}

/** Returns a valid JPEG that carries `label` in a comment. */
export function createLabeledJpeg(label: string) {
  return Uint8Array.from([
    ...START_MARKER,
    ...encodeSegment(COMMENT_MARKER, encodeText(`label=${label};`)),
    ...encodeText(atob(IMAGE_SEGMENTS_BASE64)),
  ]);
}

export function readJpegLabel(jpeg: Uint8Array) {
  return /label=(.*?);/.exec(
    String.fromCharCode(...jpeg.subarray(0, 1024)),
  )?.[1];
}

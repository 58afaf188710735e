import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {createReader} from 'exifreader/core';
import {heic, jpeg} from 'exifreader/formats';
import {gps} from 'exifreader/groups';
import {
  DateTimeOriginal,
  OffsetTimeOriginal,
  Orientation,
  PixelXDimension,
  PixelYDimension,
} from 'exifreader/tags/exif';
import type {FileRef, Files} from '../../services';
import {UnreadableImageError} from '../../services/images';

const JPEG_HEADER_BYTES = 128 * 1024;
/** An earlier year comes from a camera whose clock was never set. */
const MIN_YEAR = 2001;
const MAX_YEAR = 2099;
/** Decoding more could get the app killed, and again at each start as the queue resumes. */
const MAX_PIXEL_COUNT = 120_000_000;

const reader = createReader({
  formats: [jpeg, heic],
  groups: [gps],
  tags: [
    Orientation,
    DateTimeOriginal,
    OffsetTimeOriginal,
    PixelXDimension,
    PixelYDimension,
  ],
});

export interface ImageMetadata {
  orientation: number;
  takenAt: string | null;
  lat: number | null;
  lng: number | null;
}

/** A time without `utcOffset` is read in the phone's zone. */
function parseExifTime(dateTime = '', utcOffset = ''): string | null {
  const instant = /^[+-]\d\d:\d\d$/.test(utcOffset)
    ? parse(dateTime + utcOffset, 'yyyy:MM:dd HH:mm:ssxxx', 0)
    : parse(dateTime, 'yyyy:MM:dd HH:mm:ss', 0);
  const year = instant.getFullYear();
  return isValid(instant) && year >= MIN_YEAR && year <= MAX_YEAR
    ? instant.toISOString()
    : null;
}

/** Android's picker hides a position by zeroing it. */
function parsePosition(
  lat = NaN,
  lng = NaN,
): Pick<ImageMetadata, 'lat' | 'lng'> {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0)
    ? {lat, lng}
    : {lat: null, lng: null};
}

/** A JPEG starts with its EXIF block; a HEIC file may hold it anywhere. */
async function readMetadataBytes(
  files: Files,
  file: FileRef,
): Promise<Uint8Array> {
  const header = await files.readHeader(file, JPEG_HEADER_BYTES);
  const isJpeg = header[0] === 0xff && header[1] === 0xd8;
  return isJpeg ? header : files.readHeader(file, await files.getSize(file));
}

export async function readImageMetadata(
  files: Files,
  file: FileRef,
): Promise<ImageMetadata> {
  const bytes = await readMetadataBytes(files, file);
  // The reader rejects other formats, such as a screenshot's PNG.
  const tags = await reader.load(bytes).catch(() => null);
  const width = tags?.file?.['Image Width'] ?? tags?.exif?.PixelXDimension;
  const height = tags?.file?.['Image Height'] ?? tags?.exif?.PixelYDimension;
  if (Number(width?.value) * Number(height?.value) > MAX_PIXEL_COUNT) {
    throw new UnreadableImageError(
      `${file.path} exceeds ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  return {
    orientation: Number(tags?.exif?.Orientation?.value ?? 1),
    takenAt: parseExifTime(
      tags?.exif?.DateTimeOriginal?.description,
      tags?.exif?.OffsetTimeOriginal?.description,
    ),
    ...parsePosition(tags?.gps?.Latitude, tags?.gps?.Longitude),
  };
}

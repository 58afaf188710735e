import {
  getOrientationTransform,
  type Images,
  limitImageSize,
  UnreadableImageError,
} from '../../src/services/images';
import {readBlob, writeBlob} from './fileStore';
import {encodeDrawing} from './imageEncoder';

const MIME_TYPES = {jpg: 'image/jpeg', png: 'image/png'};
const EXIF_SEARCH_BYTES = 64 * 1024;

/** Decodes as Android does, without applying the EXIF orientation. */
async function decodeStoredPixels(blob: Blob): Promise<ImageBitmap> {
  const header = await blob.slice(0, EXIF_SEARCH_BYTES).arrayBuffer();
  const index = new TextDecoder('latin1').decode(header).indexOf('Exif\0\0');
  const parts =
    index < 0 ? [blob] : [blob.slice(0, index), 'None', blob.slice(index + 4)];
  try {
    return await createImageBitmap(new Blob(parts));
  } catch (error) {
    throw new UnreadableImageError(String(error));
  }
}

export const imagesStandIn: Images = {
  async resizeImage(request) {
    const bitmap = await decodeStoredPixels(await readBlob(request.source));
    const {width, height} = limitImageSize(bitmap, request.maxDimension);
    const {degrees, isMirrored} = getOrientationTransform(request.orientation);
    const size =
      degrees % 180 ? {width: height, height: width} : {width, height};
    const options = {
      type: MIME_TYPES[request.format],
      quality: request.quality / 100,
    };
    const blob = await encodeDrawing(size, options, context => {
      context.imageSmoothingQuality = 'medium';
      context.translate(size.width / 2, size.height / 2);
      context.scale(isMirrored ? -1 : 1, 1);
      context.rotate((degrees * Math.PI) / 180);
      context.drawImage(bitmap, -width / 2, -height / 2, width, height);
    });
    bitmap.close();
    await writeBlob(request.destination, blob);
    return size;
  },
};

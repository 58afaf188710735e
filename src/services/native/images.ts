import {Platform} from 'react-native';
import {type Image, Images as NitroImages} from 'react-native-nitro-image';
import {
  getOrientationTransform,
  type Images,
  type ImageSize,
  limitImageSize,
  type ResizeRequest,
  UnreadableImageError,
} from '../images';
import {toAbsolutePath, throwWriteError} from './files';

async function loadImage(absolutePath: string): Promise<Image> {
  try {
    return await NitroImages.loadFromFileAsync(absolutePath);
  } catch (error) {
    // Any other failure, such as a lack of memory, may pass on a retry.
    throw /Failed to (load|read) image from file/i.test(String(error))
      ? new UnreadableImageError(String(error))
      : error;
  }
}

async function resizeImage(request: ResizeRequest): Promise<ImageSize> {
  // UIImage applies the EXIF orientation; Android's BitmapFactory ignores it.
  const {degrees, isMirrored} = getOrientationTransform(
    Platform.OS === 'android' ? request.orientation : 1,
  );
  let image = await loadImage(toAbsolutePath(request.source));
  // A step may return its input's bitmap, so none is disposed before the end.
  const allocatedImages = [image];
  async function applyStep(step: Promise<Image>): Promise<void> {
    image = await step;
    allocatedImages.push(image);
  }

  try {
    const {width, height} = limitImageSize(image, request.maxDimension);
    await applyStep(image.resizeAsync(width, height));
    if (degrees !== 0) {
      await applyStep(image.rotateAsync(degrees));
    }
    if (isMirrored) {
      await applyStep(image.mirrorHorizontallyAsync());
    }
    await image.saveToFileAsync(
      toAbsolutePath(request.destination),
      request.format,
      request.quality,
    );
    return {width: image.width, height: image.height};
  } catch (error) {
    return throwWriteError(error);
  } finally {
    allocatedImages.forEach(allocatedImage => allocatedImage.dispose());
  }
}

export const nativeImages: Images = {resizeImage};

import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {StorageFullError} from '../errors';
import {UnreadableImageError} from '../images';
import {nativeImages} from './images';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/fakeFileSystem'),
);
jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromFileAsync: jest.fn()},
}));

/** The corners of an upright picture, clockwise from the top left. */
const UPRIGHT_CORNERS = 'ABCD';

const loadImage = Images.loadFromFileAsync as jest.Mock;
const saveCorners = jest.fn();
let liveImageCount = 0;

function createImage(corners: string, width: number, height: number): object {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  liveImageCount += 1;
  return {
    width,
    height,
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createImage(corners, newWidth, newHeight),
    async rotateAsync(degrees: number) {
      const rotatedCorners =
        corners.slice(-degrees / 90) + corners.slice(0, -degrees / 90);
      return degrees === 180
        ? createImage(rotatedCorners, width, height)
        : createImage(rotatedCorners, height, width);
    },
    mirrorHorizontallyAsync: async () =>
      createImage(
        [topRight, topLeft, bottomLeft, bottomRight].join(''),
        width,
        height,
      ),
    saveToFileAsync: async () => saveCorners(corners),
    dispose: () => (liveImageCount -= 1),
  };
}

function resizeImage(orientation = 1) {
  return nativeImages.resizeImage({
    source: {root: 'documents', path: 'capture.jpg'},
    destination: {root: 'documents', path: 'photo.jpg'},
    orientation,
    maxDimension: 2048,
    format: 'jpg',
    quality: 75,
  });
}

beforeEach(() => {
  liveImageCount = 0;
  saveCorners.mockReset();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it.each([
  [1, 'ABCD', 4000, 3000],
  [2, 'BADC', 4000, 3000],
  [3, 'CDAB', 4000, 3000],
  [4, 'DCBA', 4000, 3000],
  [5, 'ADCB', 3000, 4000],
  [6, 'BCDA', 3000, 4000],
  [7, 'CBAD', 3000, 4000],
  [8, 'DABC', 3000, 4000],
])(
  'makes orientation %i upright on Android',
  async (orientation, storedCorners, width, height) => {
    loadImage.mockResolvedValue(createImage(storedCorners, width, height));

    expect(await resizeImage(orientation)).toEqual({width: 2048, height: 1536});
    expect(saveCorners).toHaveBeenCalledWith(UPRIGHT_CORNERS);
  },
);

it('does not turn a second time what iOS decoded upright, nor enlarge it', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  loadImage.mockResolvedValue(createImage(UPRIGHT_CORNERS, 400, 300));

  expect(await resizeImage(6)).toEqual({width: 400, height: 300});
  expect(saveCorners).toHaveBeenCalledWith(UPRIGHT_CORNERS);
});

it('reports full storage and still releases every bitmap', async () => {
  loadImage.mockResolvedValue(createImage('ADCB', 3000, 4000));
  saveCorners.mockRejectedValue(
    new Error('write failed: ENOSPC (No space left on device)'),
  );

  await expect(resizeImage(5)).rejects.toThrow(StorageFullError);
  expect(liveImageCount).toBe(0);
});

it.each([
  'Failed to load Image from file! (Path: /a)',
  'Failed to read image from file "/a"!',
])('reports "%s" as an unreadable image', async message => {
  loadImage.mockRejectedValue(new Error(message));

  await expect(resizeImage()).rejects.toThrow(UnreadableImageError);
});

it('does not blame the file for a lack of memory', async () => {
  loadImage.mockRejectedValue(new Error('java.lang.OutOfMemoryError'));

  await expect(resizeImage()).rejects.not.toBeInstanceOf(UnreadableImageError);
});

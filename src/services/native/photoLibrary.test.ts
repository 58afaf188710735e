import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {nativeFiles} from './files';
import {nativePhotoLibrary} from './photoLibrary';
import {CachesDirectoryPath, writeTestFile} from './testing/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/fakeFileSystem'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it('returns the picked photos in order', async () => {
  const assets = ['1', '22'].map(content => {
    writeTestFile(`${CachesDirectoryPath}/${content}.jpg`, content);
    return {uri: `file://${CachesDirectoryPath}/${content}.jpg`};
  });
  jest.mocked(launchImageLibrary).mockResolvedValue({assets});

  const result = await nativePhotoLibrary.pickPhotos(30);

  const files = result.status === 'picked' ? result.files : [];
  expect(await Promise.all(files.map(nativeFiles.getSize))).toEqual([1, 2]);
});

it('returns no photos after Cancel', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

  expect(await nativePhotoLibrary.pickPhotos(30)).toEqual({
    status: 'picked',
    files: [],
  });
});

it('asks for no more photos than the Android picker allows', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

  await nativePhotoLibrary.pickPhotos(1000);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({selectionLimit: 100}),
  );
});

it.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'missing'],
  ['others', 'failed'],
] as const)('reports the error code %s as %s', async (errorCode, status) => {
  jest.mocked(launchCamera).mockResolvedValue({errorCode});

  expect(await nativePhotoLibrary.openSystemCamera()).toEqual({status});
});

import fs from 'node:fs';
import ShareSheet from 'react-native-share';
import {nativeShare} from './share';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  writeTestFile,
} from './testing/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/fakeFileSystem'),
);
// The user dismisses every sheet, which the library reports as an error by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

async function shareReport(fileName: string) {
  writeTestFile(`${DocumentDirectoryPath}/report`, '%PDF');
  await nativeShare.shareFile({
    file: {root: 'documents', path: 'report'},
    fileName,
    mimeType: 'application/pdf',
  });
}

it('shares a copy in the cache under the given name', async () => {
  await shareReport('Peña #4.pdf');

  expect(ShareSheet.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: `file://${CachesDirectoryPath}/shared/Pe%C3%B1a%20%234.pdf`,
    }),
  );
});

it.each([
  ['Walk 1/8: "A".pdf', 'Walk 1 8 A.pdf'],
  ['../../report.pdf', 'report.pdf'],
  [`${'🏠'.repeat(100)}.xlsx`, `${'🏠'.repeat(60)}.xlsx`],
])(
  'turns unsafe file name %# into a safe one',
  async (fileName, expectedName) => {
    await shareReport(fileName);

    expect(fs.readdirSync(`${CachesDirectoryPath}/shared`)).toEqual([
      expectedName,
    ]);
  },
);

it('removes the copy of the previous share', async () => {
  await shareReport('First.pdf');

  await shareReport('Second.pdf');

  expect(fs.readdirSync(`${CachesDirectoryPath}/shared`)).toEqual([
    'Second.pdf',
  ]);
});

it('resolves when the user dismisses the sheet', async () => {
  await expect(nativeShare.shareText('K7M2 9QXD')).resolves.toBeUndefined();
});

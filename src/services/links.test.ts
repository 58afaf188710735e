import {createLinks} from './links';

const openURL = jest.fn(async (_url: string) => {});
const links = createLinks({openSettings: jest.fn(), openURL});

it.each([
  ['+1 (512) 555-0100', 'tel:+15125550100'],
  ['512.555.0100 ext. 12', 'tel:5125550100,12'],
  ['512-555-0100 x12', 'tel:5125550100,12'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await links.openDialer(phoneNumber);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('keeps an address from adding mail headers', async () => {
  await links.openMailComposer('ana@example.com?subject=Hi');

  expect(openURL).toHaveBeenLastCalledWith(
    'mailto:ana@example.com%3Fsubject%3DHi',
  );
});

it('resolves with false when no app handles the link', async () => {
  openURL.mockRejectedValueOnce(
    new Error('No Activity found to handle Intent'),
  );

  expect(await links.openDialer('5125550100')).toBe(false);
});

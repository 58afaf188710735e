import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {PhotoStrip} from '../../components/photos/PhotoGrid';
import {PhotoProgressPill} from '../../components/photos/PhotoProgressPill';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {
  addShot,
  buildPhoto,
  createSessionWithDraft,
  listDraftPhotos,
  listUserFiles,
  takePhotos,
} from '../../testing/photos';
import {renderApp} from '../../testing/renderApp';
import {renderWithSession} from '../../testing/renderWithSession';
import {pressSystemBack} from '../runner/testing/renderRunner';

let phone: Awaited<ReturnType<typeof createSessionWithDraft>>;

beforeEach(async () => {
  phone = await createSessionWithDraft();
  phone.services.device.fetchDownload.mockResolvedValue('jpeg');
});

function waitForPhotos(expected: object[]) {
  return waitFor(async () =>
    expect(await listDraftPhotos(phone, phone.draftId)).toMatchObject(expected),
  );
}

describe('the editor', () => {
  beforeEach(async () => {
    await takePhotos(phone, phone.target, 2);
    const [, secondPhoto] = await listDraftPhotos(phone, phone.draftId);
    await renderApp(phone, 'PhotoEditor', {
      scope: phone.target,
      photoId: secondPhoto!.id,
    });
  });

  it('opens on the pressed photo, with its position', async () => {
    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('30.26720, -97.74310')).toBeOnTheScreen();
  });

  it('saves a caption as it is typed', async () => {
    await pressButton('Caption');

    await fillField('Text', 'Cracked post ');

    await waitForPhotos([{caption: ''}, {caption: 'Cracked post'}]);
  });

  it('deletes a photo with Undo', async () => {
    await pressButton('Delete');
    await screen.findByText('Photo 1 of 1');

    await pressButton('Undo');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  });
});

it('moves the selected photos of a draft to another question', async () => {
  await takePhotos(phone, phone.target, 3);
  await renderApp(phone, 'DraftPhotos', {draftId: phone.draftId});

  await pressButton('Select');
  await pressRole('checkbox', 'Photo 1');
  await pressRole('checkbox', 'Photo 3');
  await pressButton('Move');
  await pressRole('radio', /Remarks/);

  await waitForPhotos([
    {fieldId: 'remarks'},
    {fieldId: 'guardrails'},
    {fieldId: 'remarks'},
  ]);
});

it('ends the selection, not the screen, on Android’s back button', async () => {
  await takePhotos(phone, phone.target, 1);
  await renderApp(phone, 'DraftPhotos', {draftId: phone.draftId});
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Select');
  platform.restore();

  await pressSystemBack();

  expect(screen.getByRole('button', {name: 'Select'})).toBeOnTheScreen();
});

it('lets the user delete a shot that can never be processed', async () => {
  phone.services.images.resizeImage.mockRejectedValue(new Error('Corrupt'));
  await addShot(phone, phone.target);
  await renderApp(phone, 'DraftPhotos', {draftId: phone.draftId});

  await pressButton('This photo isn’t ready yet');
  await fireEvent.press(await screen.findByText('Delete it for good'));

  await waitFor(async () => expect(await listUserFiles(phone)).toEqual([]));
});

it('shows a shot that cannot be processed on a question without photos', async () => {
  phone.services.images.resizeImage.mockRejectedValue(new Error('Corrupt'));
  await addShot(phone, {...phone.target, fieldId: 'remarks'});

  await renderApp(phone, 'Runner', {draftId: phone.draftId});

  expect(
    await screen.findByRole('button', {name: 'This photo isn’t ready yet'}),
  ).toBeOnTheScreen();
});

it('says that a photo never seen needs signal', async () => {
  const photo = buildPhoto({source: 'library'});

  await renderApp(phone, 'PhotoViewer', {
    photos: [photo],
    photoId: photo.id,
    receivedMediaIds: [photo.id],
  });

  expect(await screen.findByText('This photo needs signal')).toBeOnTheScreen();
  expect(screen.getByText('From the library')).toBeOnTheScreen();
});

it('frees downloads from the Storage screen', async () => {
  await phone.session.media.loadFile('downloaded', 'photo');
  await renderApp(phone, 'Storage');

  await pressButton(/Free up space/);

  expect(
    await screen.findByRole('button', {name: 'Nothing to remove'}),
  ).toBeDisabled();
  expect(await listUserFiles(phone)).toEqual([]);
});

describe('a visit whose photos are arriving', () => {
  const photos = Array.from({length: 30}, () => buildPhoto());
  const mediaIds = photos.map(photo => photo.id);

  it('shows 12 of 30 until all are in', async () => {
    await renderWithSession(
      <PhotoProgressPill
        photos={photos}
        receivedMediaIds={mediaIds.slice(0, 12)}
      />,
      phone,
    );
    expect(await screen.findByText('12 of 30 photos')).toBeOnTheScreen();

    await screen.rerender(
      <PhotoProgressPill photos={photos} receivedMediaIds={mediaIds} />,
    );

    expect(screen.queryByText(/of 30/)).toBeNull();
  });

  it('downloads only the thumbnails that are shown and have arrived', async () => {
    const {device} = phone.services;
    device.setOnline(true);

    await renderWithSession(
      <PhotoStrip photos={photos} receivedMediaIds={mediaIds.slice(1)} />,
      phone,
    );

    await waitFor(() =>
      expect(screen.getAllByLabelText('Photo')).toHaveLength(3),
    );
    expect(
      screen.getByLabelText('This photo is still on its way'),
    ).toBeOnTheScreen();
    expect(
      device.fetchDownload.mock.calls.map(([{url}]) => url.split('/media/')[1]),
    ).toEqual(mediaIds.slice(1, 4).map(id => `${id}/thumbnail`));
  });
});

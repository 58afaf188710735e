import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {updateDraft} from '../../database/drafts/writes';
import {fetchNotePhotos} from '../../database/media/queries';
import {pressButton, pressRole} from '../../testing/interactions';
import {createLabeledJpeg} from '../../testing/jpegFiles';
import {
  createSessionWithDraft,
  holdNextCall,
  listDraftPhotos,
  readPhotoLabels,
  takePhotos,
  writePickedFile,
} from '../../testing/photos';
import {buildContent, buildDefinition} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {pressSystemBack} from '../runner/testing/renderRunner';

const PUNCH_LIST = buildDefinition({
  steps: [
    {
      id: 'items',
      labelEn: 'Items',
      labelEs: '',
      repeat: {itemLabelEn: 'Item', itemLabelEs: ''},
      fields: [
        {id: 'defect', type: 'photos', labelEn: 'Defect', labelEs: ''},
        {
          id: 'room',
          type: 'text',
          labelEn: 'Room',
          labelEs: '',
          copyFromPreviousInstance: true,
        },
      ],
    },
  ],
});

let phone: Awaited<ReturnType<typeof createSessionWithDraft>>;

beforeEach(async () => {
  phone = await createSessionWithDraft();
});

function openCamera() {
  return renderApp(phone, 'Camera', phone.target);
}

async function pressShutter(count = 1) {
  for (let index = 0; index < count; index++) {
    await pressButton('Take photo');
  }
}

async function listSavedPhotos() {
  await act(() => phone.session.media.flushCaptures(phone.draftId));
  return listDraftPhotos(phone, phone.draftId);
}

async function listSavedLabels() {
  return readPhotoLabels(phone, await listSavedPhotos());
}

it('takes five photos in order without leaving the viewfinder', async () => {
  await openCamera();

  await pressShutter(5);
  await pressButton('Done · 5');

  expect(await listSavedLabels()).toEqual([
    'shot 1',
    'shot 2',
    'shot 3',
    'shot 4',
    'shot 5',
  ]);
});

it('answers a press before the camera has delivered', async () => {
  const releaseShot = holdNextCall(phone.services.camera.capturePhoto);
  await openCamera();

  await pressShutter();

  expect(screen.getByText('Done · 1')).toBeOnTheScreen();
  expect(phone.services.haptics.play).toHaveBeenCalledWith('impact');
  releaseShot();
  await listSavedPhotos();
});

it('stays open until a shot in progress is saved', async () => {
  const releaseShot = holdNextCall(phone.services.camera.capturePhoto);
  await openCamera();
  await pressShutter(2);

  await pressButton('Close');

  expect(screen.getByTestId('viewfinder')).toHaveProp('isActive', true);
  releaseShot();
  expect(await listSavedLabels()).toEqual(['shot 1', 'shot 2']);
  expect(screen.queryByTestId('viewfinder')).toBeNull();
});

it('keeps five photos in order when the camera is left with Back', async () => {
  await openCamera();

  await pressShutter(5);
  await pressSystemBack();

  await waitFor(() => expect(screen.queryByLabelText('Take photo')).toBeNull());
  expect(await listSavedLabels()).toEqual(
    [1, 2, 3, 4, 5].map(number => `shot ${number}`),
  );
});

it('keeps shooting while the shutter is held', async () => {
  await openCamera();
  const shutter = await screen.findByRole('button', {name: 'Take photo'});

  await fireEvent(shutter, 'longPress');
  await screen.findByRole('button', {name: 'Photo 3'});
  await fireEvent(shutter, 'pressOut');

  expect((await listSavedLabels()).slice(0, 3)).toEqual([
    'shot 1',
    'shot 2',
    'shot 3',
  ]);
});

it('passes zoom, torch and flash to the camera', async () => {
  await openCamera();

  await pressRole('radio', '2×');
  await pressRole('switch', 'Flashlight');
  await pressButton('Flash off');
  await pressShutter();
  await listSavedPhotos();

  expect(screen.getByTestId('viewfinder').props).toMatchObject({
    zoom: 2,
    isTorchOn: true,
  });
  expect(phone.services.camera.capturePhoto).toHaveBeenCalledWith(
    expect.anything(),
    'auto',
  );
});

it('releases the camera in the background and takes it back', async () => {
  await openCamera();

  await act(() => phone.services.device.setAppStatus('background'));
  expect(screen.getByTestId('viewfinder')).toHaveProp('isActive', false);

  await act(() => phone.services.device.setAppStatus('active'));
  expect(screen.getByTestId('viewfinder')).toHaveProp('isActive', true);
});

it('gives a late GPS fix to the shots that did not wait for it', async () => {
  const fix = {lat: 41.5, lng: -87.5, accuracyM: 5};
  phone.services.location.getFreshFix.mockImplementation(async () => ({
    status: 'found',
    fix,
  }));
  const releaseFix = holdNextCall(phone.services.location.getFreshFix);
  await openCamera();
  await pressShutter();
  expect(await listSavedPhotos()).toMatchObject([{lat: null}]);

  releaseFix();

  await waitFor(async () =>
    expect(await listDraftPhotos(phone, phone.draftId)).toMatchObject([
      {lat: 41.5, lng: -87.5},
    ]),
  );
});

it('says that storage is full at the sixth photo, and keeps five', async () => {
  const content = buildContent({guardrails: 'fail'});
  await updateDraft(phone.session, phone.draftId, () => ({content}));
  await takePhotos(phone, phone.target, 5);
  await openCamera();
  phone.services.device.setStorageFull(true);

  await pressShutter();

  expect(await screen.findByRole('alert')).toHaveTextContent(/storage is full/);
  expect(screen.getByText('Done · 5')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Saving photo')).toBeNull();
  expect(await listSavedLabels()).toHaveLength(5);
  expect(await phone.session.drafts.findDraft(phone.draftId)).toMatchObject({
    content: {answers: content.answers},
  });
});

it('offers the settings after a refusal, and starts once access is given there', async () => {
  const {camera, device, links} = phone.services;
  camera.hasPermission.mockReturnValue(false);
  await openCamera();

  await pressButton('Open settings');
  await act(() => device.setAppStatus('background'));
  camera.hasPermission.mockReturnValue(true);
  await act(() => device.setAppStatus('active'));

  expect(links.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

it.each([
  ['missing', 'No camera found'],
  ['busy', 'The camera is busy'],
] as const)('explains a %s camera', async (state, expectedMessage) => {
  phone.services.camera.setStatus({state});

  await openCamera();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});

it('falls back to the system camera when the viewfinder cannot start', async () => {
  const files = [writePickedFile(phone, createLabeledJpeg('system'))];
  phone.services.photoLibrary.openSystemCamera.mockResolvedValue({
    status: 'picked',
    files,
  });
  phone.services.camera.setStatus({state: 'failed'});
  await openCamera();

  await pressButton('Use the phone’s camera app');

  expect(await listSavedPhotos()).toMatchObject([{source: 'camera'}]);
});

it('adds library photos in order and says when a file is no photo', async () => {
  const contents = [
    createLabeledJpeg('porch'),
    'plain text',
    createLabeledJpeg('roof'),
  ];
  const files = contents.map(content => writePickedFile(phone, content));
  phone.services.photoLibrary.pickPhotos.mockResolvedValue({
    status: 'picked',
    files,
  });
  await openCamera();

  await pressButton('Choose from library');

  expect(await listSavedLabels()).toEqual(['porch', 'roof']);
  expect(screen.getByRole('alert')).toHaveTextContent(/A file was left out/);
});

it('stops at the 30 photos that a follow-up note holds', async () => {
  const followUpId = createUuid();
  await takePhotos(phone, {followUpId}, 29);
  await renderApp(phone, 'Camera', {followUpId});
  await screen.findByText('Done · 29');

  await pressShutter(2);

  await act(() => phone.session.media.flushCaptures(followUpId));
  expect(await fetchNotePhotos(phone.database, followUpId)).toHaveLength(30);
  expect(screen.getByRole('alert')).toHaveTextContent(/No more photos fit/);
});

it('files each shot of a walk under its item, and leaves no empty item', async () => {
  phone = await createSessionWithDraft({definition: PUNCH_LIST});
  await renderApp(phone, 'Camera', {
    draftId: phone.draftId,
    fieldId: 'defect',
    instanceId: createUuid(),
  });

  await pressShutter(2);
  await pressButton('Next item');
  await pressShutter();
  await pressButton('Next item');

  const photos = await listSavedPhotos();
  const {instances} = (await phone.session.drafts.findDraft(phone.draftId))!
    .content;
  const itemNumbers = photos.map(
    photo => instances.find(({id}) => id === photo.instanceId)?.number,
  );
  expect(screen.getByRole('heading', {name: 'Item 3'})).toBeOnTheScreen();
  expect(itemNumbers).toEqual([1, 1, 2]);
  expect(instances).toHaveLength(2);
});

it('leaves the room of a photographed item to be filled in later', async () => {
  phone = await createSessionWithDraft({definition: PUNCH_LIST});
  const instance = {id: createUuid(), stepId: 'items', number: 1};
  const content = {
    ...buildContent({[`room:${instance.id}`]: 'Kitchen'}),
    instances: [instance],
  };
  await updateDraft(phone.session, phone.draftId, () => ({content}));
  await renderApp(phone, 'Camera', {
    draftId: phone.draftId,
    fieldId: 'defect',
    instanceId: createUuid(),
  });

  await pressShutter();

  await listSavedPhotos();
  const draft = await phone.session.drafts.findDraft(phone.draftId);
  expect(draft!.content.instances).toHaveLength(2);
  expect(draft!.content.answers).toEqual(content.answers);
});

import {getFormTitle, getLabel} from '../../src/forms/labels';
import {
  createCompany,
  createFieldUser,
  publishTemplate,
} from '../support/accounts';
import {startVisit} from '../support/home';
import {findField} from './support/sampleData';
import {test} from './support/test';

test('the camera and the photos of a punch list', async ({
  startWalk,
  language,
}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'punchList');
  const walk = await startWalk(await createFieldUser(company, language));
  const {phone, runner, texts} = walk;
  const {camera, common, photos} = texts;
  await startVisit(phone, getFormTitle(form.definition, language), {
    customer: 'Oak Homes',
    site: 'Maple Court',
    language,
  });
  await runner.enterValue(findField(form, 'walkType'), 'builder');
  await runner.enterValue(findField(form, 'itemsFound'), 'yes');
  await runner.openNextPage();

  await phone.updateDevice({cameraPermission: 'denied'});
  await walk.openScreen(
    photos.takePhotos,
    'camera-denied',
    camera.unavailable.denied.title,
  );
  await walk.pressControl(common.close);
  await phone.updateDevice({cameraPermission: 'granted', camera: 'busy'});
  await walk.openScreen(
    photos.takePhotos,
    'camera-busy',
    camera.unavailable.busy.title,
  );
  await phone.updateDevice({camera: 'missing'});
  await walk.inspectScreen('camera-missing', camera.unavailable.missing.title);
  await phone.updateDevice({camera: 'failed'});
  await walk.inspectScreen('camera-failed', camera.unavailable.failed.title);
  await phone.updateDevice({camera: 'available'});
  await walk.inspectScreen('camera-empty', camera.walkHint);
  await walk.shootPhotos(3);
  await walk.inspectScreen('camera');
  await phone.updateDevice({photoLibraryPermission: 'denied'});
  await walk.openScreen(
    camera.library,
    'library-denied',
    camera.problems.pickerDenied,
  );
  await phone.updateDevice({isStorageFull: true});
  await walk.openScreen(
    camera.shutter,
    'camera-storage-full',
    camera.problems.storageFull,
  );
  await phone.updateDevice({isStorageFull: false});
  await walk.openScreen(camera.doneWithCount, 'item-with-photos');
  await walk.visitOverlay(
    getLabel(findField(form, 'itemTrade'), language),
    'choose-option',
  );

  await walk.openScreen(photos.photoNumber, 'editor');
  await walk.visitOverlay(photos.caption, 'caption');
  await walk.visitOverlay(photos.move, 'move');
  await walk.openScreen(photos.markup.title, 'markup');
  await walk.pressControl(photos.markup.kinds.text, 'radio');
  await phone.page.mouse.click(200, 400);
  await walk.inspectScreen('markup-text', photos.markup.textTitle);
  await phone.getRole('textbox').fill('Loose');
  await walk.openScreen(common.done, 'markup-drawn');
  await walk.pressControl(common.done);
  await walk.pressControl(common.close);

  await runner.openOverview();
  await walk.pressControl(texts.runner.review.title);
  await walk.openScreen(texts.runner.review.photos_other, 'all-photos');
  await walk.pressControl(photos.select);
  await walk.pressControl(photos.photoNumber, 'checkbox');
  await walk.inspectScreen('all-photos-selected');
  await phone.getRole('checkbox').nth(1).click();
  await phone.getRole('checkbox').nth(2).click();
  await walk.openScreen(common.delete, 'all-photos-empty', photos.emptyTitle);
});

test('a photo that cannot be processed', async ({startWalk, language}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'vehicleCheck');
  const walk = await startWalk(await createFieldUser(company, language));
  const {camera, photos, runner} = walk.texts;
  await startVisit(walk.phone, getFormTitle(form.definition, language), {
    language,
  });
  await walk.phone.updateDevice({camera: 'corrupting'});
  await walk.pressControl(runner.question.addPhoto);
  await walk.pressControl(camera.shutter);
  await walk.pressControl(camera.doneWithCount);
  await walk.visitOverlay(photos.notReady, 'photo-not-ready');
  await walk.inspectScreen('photo-not-ready-tile');
});

import {getFormTitle, getLabel} from '../../src/forms/labels';
import {buildForm, ROOM_REPEAT} from '../../src/forms/testing/buildForm';
import {NANOMETERS_PER_UNIT} from '../../src/forms/units';
import {
  createCompany,
  createFieldUser,
  publishForm,
  publishTemplate,
} from '../support/accounts';
import {startVisit} from '../support/home';
import {findField, getStepLabel} from './support/sampleData';
import {test} from './support/test';

const SUBJECT = {
  customer: 'Oak Homes',
  site: 'Maple Court',
  workOrder: 'WO-1042',
};

const UNIT_COUNT = 12;
const PICKER_FORM = buildForm([
  {
    id: 'Delivery',
    labelEs: 'Entrega',
    fields: [
      {
        id: 'Units',
        labelEs: 'Unidades',
        type: 'multipleChoice',
        options: Array.from({length: UNIT_COUNT}, (_, index) => ({
          id: `unit${index}`,
          en: `Unit ${101 + index}`,
          es: `Unidad ${101 + index}`,
        })),
      },
      {id: 'Arrival', labelEs: 'Llegada', type: 'time'},
      {id: 'Height', labelEs: 'Altura', type: 'measure', unit: 'ft'},
      {id: 'Ticket', labelEs: 'Remisión', type: 'attachment'},
    ],
  },
  {
    id: 'Rooms',
    labelEs: 'Cuartos',
    repeat: {...ROOM_REPEAT, minCount: 0},
    fields: [{id: 'Photos', labelEs: 'Fotos', type: 'photos'}],
  },
]);

test('a safety walk with a bad result', async ({startWalk, language}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'safetyWalk');
  const {data} = await company.admin.client.listTemplates();
  for (const {key, definition} of data.templates.filter(
    template => template.key !== 'safetyWalk',
  )) {
    await publishForm(company, definition, key);
  }
  const walk = await startWalk(await createFieldUser(company, language));
  const {phone, runner, texts} = walk;
  await startVisit(phone, getFormTitle(form.definition, language), {
    ...SUBJECT,
    language,
  });
  await walk.openScreen(
    texts.runner.answersLeft_other,
    'missing-answers',
    texts.runner.errors.required,
  );
  await runner.enterValue(findField(form, 'competentPerson'), 'Ana Ruiz');
  await runner.enterValue(findField(form, 'workerCount'), 6);
  await runner.enterValue(findField(form, 'work'), ['ladders']);
  await runner.openOverview();
  await walk.inspectScreen('all-steps');
  await walk.pressControl(getStepLabel(form, 'ladders', language));

  const question = getLabel(findField(form, 'ladderFooting'), language);
  await runner.enterValue(findField(form, 'ladderCondition'), 'pass');
  await runner.chooseAnswer(question, texts.runner.question.fail);
  await runner
    .getQuestion(question)
    .getByRole('textbox')
    .fill('East ladder is on loose plywood.');
  await walk.pressControl(texts.photos.takePhotos);
  await walk.shootPhotos(2);
  await walk.inspectScreen('camera');
  await walk.pressControl(texts.camera.doneWithCount);
  await walk.inspectScreen('bad-result');
  await phone.updateDevice({isOnline: false});
  await walk.openScreen(
    texts.common.close,
    'home-draft-offline',
    texts.common.continue,
  );
  await walk.pressControl(texts.common.continue);
  await walk.openScreen(
    texts.runner.passRemaining,
    'undo-toast',
    texts.common.undo,
  );
  await runner.openOverview();
  await walk.openScreen(texts.runner.review.title, 'review-incomplete');
  await walk.openScreen(SUBJECT.customer, 'change-customer');
});

test('a measure with the tape keypad', async ({startWalk, language}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'measure');
  const walk = await startWalk(await createFieldUser(company, language));
  const {phone, runner} = walk;
  const {
    common,
    runner: {keypad, repeat},
  } = walk.texts;
  await startVisit(phone, getFormTitle(form.definition, language), {
    ...SUBJECT,
    language,
  });
  await runner.enterValue(findField(form, 'trades'), ['flooring']);
  await runner.enterValue(findField(form, 'purpose'), 'estimate');
  await walk.inspectScreen('choices');
  await runner.openNextPage();

  await runner.enterValue(findField(form, 'roomName'), 'Kitchen');
  await phone
    .getField(getLabel(findField(form, 'roomLength'), language))
    .click();
  await runner.pressKeys(
    '1',
    '4',
    keypad.units.ft,
    '3',
    common.next,
    '9',
    keypad.units.ft,
  );
  await walk.inspectScreen('keypad');
  await walk.openScreen(keypad.fractions, 'keypad-fractions');
  await runner.pressKeys(keypad.hide);
  await walk.openScreen(common.moreOptions, 'room-menu');
  await walk.openScreen(common.duplicate, 'second-room');
  await walk.openScreen(repeat.all.replace('{{count}}', '2'), 'all-rooms');
});

test('the pickers of a custom form, and a save that fails', async ({
  startWalk,
  language,
}) => {
  const company = await createCompany();
  const form = await publishForm(company, PICKER_FORM);
  const walk = await startWalk(await createFieldUser(company, language));
  const {phone, runner, texts} = walk;
  const {common} = texts;
  const getQuestion = (id: string) => getLabel(findField(form, id), language);
  await startVisit(phone, getFormTitle(PICKER_FORM, language), {language});

  await walk.pressControl(getQuestion('Units'));
  await walk.pressControl('{{unit}} 102', 'checkbox');
  await walk.inspectScreen('choose-several');
  await walk.pressControl(common.done);
  await walk.visitOverlay(getQuestion('Arrival'), 'choose-time');
  await phone.getField(getQuestion('Height')).fill(`12'6'`);
  await runner.pressKeys(texts.runner.keypad.hide);
  await walk.inspectScreenAt(
    'ambiguous-length',
    texts.runner.question.whichReading,
  );

  await phone.updateDevice({isDatabaseFull: true});
  await runner.enterValue(
    findField(form, 'Height'),
    8 * NANOMETERS_PER_UNIT.ft,
  );
  await walk.inspectScreen('save-failed', texts.runner.status.notSavedMessage);
  await phone.updateDevice({isDatabaseFull: false});
  await walk.pressControl(common.retry);

  await runner.openNextPage();
  await walk.inspectScreen('no-rooms', texts.runner.repeat.emptyTitle);
  await runner.openOverview();
  await walk.openScreen(
    texts.runner.discard.action,
    'discard-visit',
    texts.runner.discard.title,
  );
});

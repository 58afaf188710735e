import {randomUUID} from 'node:crypto';
import {getFormTitle, getLabel} from '../../src/forms/labels';
import {applyOperation, publishTemplate} from '../support/accounts';
import {
  buildCsvFile,
  createLongNamedCompany,
  findField,
  getStepLabel,
} from './support/sampleData';
import {test} from './support/test';

test('a first form, from a template or a checklist', async ({
  startWalk,
  language,
}) => {
  const {admin} = await createLongNamedCompany(language);
  const {data} = await admin.client.listTemplates();
  const templateTitle = getFormTitle(data.templates[0]!.definition, language);
  const walk = await startWalk(admin);
  const {common, formBuilder} = walk.texts;
  const {editor, forms, gallery, publish, types} = formBuilder;
  await walk.phone.openTab(common.tabs.More);
  await walk.openScreen(forms.title, 'forms-empty', forms.emptyTitle);
  await walk.openScreen(forms.startFromTemplate, 'gallery', templateTitle);
  await walk.visitScreen(templateTitle, 'template');

  await walk.openScreen(gallery.import, 'import');
  await walk.chooseFile(
    formBuilder.import.chooseFile,
    buildCsvFile([
      'Section,Question',
      'Gear,Harness is worn',
      'Ladders,No damage',
      'Roof,',
    ]),
  );
  await walk.inspectScreen('import-preview', formBuilder.import.previewTitle);
  await walk.openScreen(formBuilder.import.columns, 'import-columns');
  await walk.openScreen(formBuilder.import.createDraft, 'editor-draft');
  await walk.openScreen(publish.open, 'publish-first');
  await walk.visitScreen(publish.missingTranslations_other, 'translations');
  await walk.goBack();
  await walk.pressControl('1 · Gear');
  await walk.openScreen(editor.addField, 'answer-types');
  await walk.pressControl(types.choice, 'radio');
  await walk.phone.getRole('textbox').first().fill('Roof type');
  await walk.inspectScreen('question-choice');
  await walk.pressControl(common.done);
  await walk.openScreen(publish.open, 'publish-errors', publish.fixFirst);
});

test('the next version of a published form', async ({startWalk, language}) => {
  const company = await createLongNamedCompany(language);
  const form = await publishTemplate(company, 'safetyWalk');
  const measureForm = await publishTemplate(company, 'measure');
  const walk = await startWalk(company.admin);
  const {common, formBuilder} = walk.texts;
  const {condition, field, forms, publish, settings, step, versions} =
    formBuilder;
  await walk.phone.openTab(common.tabs.More);
  await walk.pressControl(forms.title);
  await walk.visitOverlay(forms.optionsFor, 'form-menu');
  await walk.pressControl(getFormTitle(form.definition, language));
  await walk.pressControl(`2 · ${getStepLabel(form, 'gear', language)}`);
  await walk.openScreen(
    `${getLabel(findField(form, 'hardHats'), language)}{{mark}}`,
    'question',
  );
  await walk.pressControl(field.officeOnly, 'switch');
  await walk.visitOverlay(condition.title, 'condition');
  await walk.openScreen(common.done, 'editor');
  await walk.visitOverlay(step.edit, 'step');
  await walk.visitOverlay(settings.title, 'form-settings');
  await walk.visitScreen(publish.open, 'publish-changes');
  await walk.openScreen(formBuilder.tryIt, 'try-out');
  await walk.pressControl(common.close);
  await walk.openScreen(common.moreOptions, 'editor-menu');
  await walk.openScreen(versions.title, 'versions', versions.current);
  await walk.visitScreen(versions.current, 'version');
  await walk.goBack();
  await walk.openScreen(common.back, 'forms');

  await walk.pressControl(getFormTitle(measureForm.definition, language));
  await walk.pressControl(
    `2 · ${getStepLabel(measureForm, 'rooms', language)}`,
  );
  await walk.openScreen(
    getLabel(findField(measureForm, 'roomArea'), language),
    'question-calculation',
  );
  await walk.pressControl(field.officeOnly, 'switch');
  await walk.pressControl(common.done);
  await applyOperation(company.admin, company, 'form.publish', {
    formId: measureForm.formId,
    formVersionId: randomUUID(),
    baseVersion: 1,
    templateKey: 'measure',
    definition: {...measureForm.definition, titleEn: 'Floor measure'},
  });
  await walk.inspectScreen('editor-conflict', formBuilder.conflict.combine);
});

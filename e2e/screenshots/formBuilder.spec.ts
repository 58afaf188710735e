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
  const {
    condition,
    field,
    forms,
    publish,
    settings,
    step,
    translations,
    versions,
  } = formBuilder;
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
  await walk.openScreen(condition.title, 'condition');
  await walk.openScreen(condition.source, 'condition-source');
  await walk.pressControl(getLabel(findField(form, 'work'), language), 'radio');
  await walk.inspectScreenAt(
    'condition-incomplete',
    formBuilder.rule.chooseAnswers,
  );
  await walk.pressControl('{{answer}}', 'checkbox');
  await walk.inspectScreen('condition-rule');
  await walk.pressControl(common.apply);
  await walk.openScreen(common.done, 'editor');
  await walk.visitOverlay(step.edit, 'step');
  await walk.visitOverlay(settings.title, 'form-settings');
  await walk.visitScreen(publish.open, 'publish-changes');
  await walk.openScreen(formBuilder.tryIt, 'try-out');
  await walk.pressControl(common.close);
  await walk.openScreen(common.moreOptions, 'editor-menu');
  await walk.visitScreen(
    translations.title,
    'translations-complete',
    translations.completeTitle,
  );
  await walk.pressControl(common.moreOptions);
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
  await walk.inspectScreenAt('editor-conflict', formBuilder.conflict.title);
  await walk.pressControl(common.moreOptions);
  await walk.pressControl(versions.title);
  await walk.pressControl(versions.current);
  await walk.pressControl(versions.changes, 'tab');
  await walk.inspectScreen('version-changes');
});

test('a blank form, deleted again', async ({startWalk, language}) => {
  const company = await createLongNamedCompany(language);
  await publishTemplate(company, 'vehicleCheck');
  const walk = await startWalk(company.admin);
  const {phone} = walk;
  const {common, formBuilder} = walk.texts;
  const {editor, field, forms, gallery, options, step, types} = formBuilder;
  const fillLabel = (label: string) =>
    phone.getRole('textbox').first().fill(label);
  await phone.openTab(common.tabs.More);
  await walk.pressControl(forms.title);
  await walk.pressControl(forms.newForm);
  await walk.openScreen(gallery.blankForm, 'blank-form');
  await fillLabel('Roof check');
  await walk.openScreen(common.done, 'editor-blank');

  await walk.pressControl(editor.addField);
  await walk.pressControl(types.measure, 'radio');
  await fillLabel('Guardrail height');
  await walk.pressControl(field.badResult, 'switch');
  await phone.getField(formBuilder.rule.limit).fill('3 ft 3 in');
  await walk.inspectScreenAt('question-measure', formBuilder.rule.badSentence);
  await walk.pressControl(common.done);
  await walk.pressControl(editor.addField);
  await walk.pressControl(types.multipleChoice, 'radio');
  await fillLabel('Roof types');
  await walk.pressControl(options.add);
  await phone.page.keyboard.insertText('Shingle\nMetal');
  await walk.inspectScreenAt('question-options', options.add);
  await walk.pressControl(common.done);
  await walk.pressControl(step.edit);
  await walk.pressControl(step.repeat, 'switch');
  await walk.inspectScreenAt('step-repeating', step.minCount);
  await walk.openScreen(common.done, 'editor-errors');

  await walk.pressControl(common.moreOptions);
  await walk.openScreen(
    forms.deleteDraft,
    'delete-draft',
    forms.deleteDraftTitle,
  );
  await walk.pressControl(common.delete);
  await walk.pressControl(forms.optionsFor);
  await walk.openScreen(forms.archive, 'forms-archived', forms.archived);
});

test('a pasted checklist, with and without signal', async ({
  startWalk,
  language,
}) => {
  const walk = await startWalk((await createLongNamedCompany(language)).admin);
  const {phone} = walk;
  const {common, formBuilder} = walk.texts;
  const {forms, gallery, import: texts, publish} = formBuilder;
  await walk.pressControl(forms.startFromTemplate);
  await walk.pressControl(gallery.import);
  await phone.getField(texts.paste).fill('Roof:');
  await walk.visitScreen(texts.read, 'import-no-questions', texts.noQuestions);
  await phone.getField(texts.paste).fill('Roof:\n- Flashing\nGutters:');
  await phone.updateDevice({isOnline: false});
  await walk.inspectScreen('import-offline', texts.needsSignal);
  await walk.openScreen(texts.read, 'import-failed', common.retry);
  await phone.updateDevice({isOnline: true});
  await walk.pressControl(common.retry);
  await walk.pressControl(texts.skippedCount_one, 'tab');
  await walk.inspectScreen('import-skipped', texts.skippedLine);

  await walk.pressControl(texts.createDraft);
  await phone.getRole('textbox').first().fill('Roof check');
  await walk.pressControl(common.done);
  await phone.updateDevice({isOnline: false});
  await walk.pressControl(publish.open);
  await walk.openScreen(publish.confirm, 'publish-offline', publish.queued);
});

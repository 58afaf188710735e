import {getFormTitle, getLabel} from '../../src/forms/labels';
import type {CalculationOperator} from '../../src/types';
import {publishTemplate} from '../support/accounts';
import {createLongNamedCompany} from './support/sampleData';
import {test} from './support/test';

test('the settings of a number and of each calculation', async ({
  startWalk,
  language,
}) => {
  const company = await createLongNamedCompany(language);
  const {definition} = await publishTemplate(company, 'dailyJobLog');
  const walk = await startWalk(company.admin);
  const {common, formBuilder} = walk.texts;
  const {calculation, editor, forms, types} = formBuilder;
  await walk.phone.openTab(common.tabs.More);
  await walk.pressControl(forms.title);
  await walk.pressControl(getFormTitle(definition, language));
  await walk.pressControl(
    `${definition.steps.length} · ${getLabel(definition.steps.at(-1)!, language)}`,
  );

  await walk.pressControl(editor.addField);
  await walk.pressControl(types.number, 'radio');
  await walk.phone.getRole('textbox').first().fill('Bags of mortar');
  await walk.inspectScreen('question-number');
  await walk.pressControl(common.done);

  await walk.pressControl(editor.addField);
  await walk.pressControl(types.calculated, 'radio');
  await walk.phone.getRole('textbox').first().fill('Amount to order');
  await walk.visitOverlay(calculation.operator, 'operators');
  for (const operator of Object.keys(
    calculation.operators,
  ) as CalculationOperator[]) {
    await walk.pressControl(calculation.operator);
    await walk.pressControl(calculation.operators[operator], 'radio');
    await walk.inspectScreenAt(operator, calculation.operators[operator]);
  }
});

import {fireEvent, screen} from '@testing-library/react-native';
import {buildForm} from '../../forms/testing/buildForm';
import {buildContent} from '../../testing/records';
import {WINDOW_SIZE} from './cardWindow';
import {
  chooseAnswer,
  getAnswer,
  getInput,
  getQuestion,
  pressAction,
  renderRunner,
  REQUIRED_CHECK,
  scrollToCard,
} from './testing/renderRunner';

const checks = Array.from({length: 99}, (_, index) => ({
  id: `Check ${index + 1}`,
  ...REQUIRED_CHECK,
}));
const definition = buildForm([
  {id: 'Checks', fields: [{id: 'Crew', type: 'text'}, ...checks]},
]);

it('mounts only the questions around the viewport', async () => {
  await renderRunner(definition);

  await scrollToCard(50);

  expect(getAnswer('Check 50', 'Pass')).toBeVisible();
  expect(screen.getAllByText('Pass')).toHaveLength(WINDOW_SIZE);
});

it('shows an answer again after it has scrolled away', async () => {
  await renderRunner(definition);
  await chooseAnswer('Check 1', 'Fail');
  await scrollToCard(50);

  await scrollToCard(0);

  expect(getAnswer('Check 1', 'Fail')).toBeChecked();
});

it('keeps the focused input mounted while it scrolls away', async () => {
  await renderRunner(definition);
  const input = getInput('Crew');
  await fireEvent(input, 'focus');

  await scrollToCard(50);

  expect(input).toBeOnTheScreen();
});

it('highlights a missing answer that was not mounted', async () => {
  const values = Object.fromEntries(checks.map(({id}) => [id, 'pass']));
  await renderRunner(definition, {
    content: buildContent({...values, 'Check 80': null}),
  });

  await pressAction('1 answer left');

  expect(
    getQuestion('Check 80').getByText('Answer this to go on.'),
  ).toBeVisible();
  expect(getAnswer('Check 81', 'Pass')).toBeChecked();
});

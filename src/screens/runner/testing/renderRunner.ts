import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import type {DraftValues} from '../../../database/drafts/table';
import * as labels from '../../../forms/labels';
import {pressButton} from '../../../testing/interactions';
import {renderApp} from '../../../testing/renderApp';
import type {TestSession} from '../../../testing/testSession';
import {createSessionWithForm} from '../../../testing/visits';
import type {FormDefinition} from '../../../types';
import {CARD_GAP, ESTIMATED_CARD_HEIGHT} from '../hooks/useCardWindow';

export const REQUIRED_CHECK = {
  type: 'passFail',
  required: true,
  allowNotApplicable: true,
  badWhen: {op: 'equals', value: 'fail'},
} as const;

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

export async function openDraft(phone: TestSession, draftId: string) {
  await renderApp(phone, 'Runner', {draftId});
  await screen.findByTestId('runner-actions');
}

/** Starts a visit on `definition` and opens it. */
export async function renderRunner(
  definition: FormDefinition,
  values?: Partial<DraftValues>,
) {
  const phone = await createSessionWithForm({definition});
  const draftId = await phone.startVisit(values);
  await openDraft(phone, draftId);

  async function readValue(key: string) {
    const draft = await phone.session.drafts.findDraft(draftId);
    return draft?.content.answers[key]?.value ?? null;
  }

  return {...phone, draftId, readValue};
}

/** Waits until the bottom bar takes taps, which it does not just after a page has opened. */
export function waitForActions() {
  return waitFor(() =>
    expect(screen.getByTestId('runner-actions')).not.toBeBusy(),
  );
}

export async function pressAction(name: string | RegExp) {
  await waitForActions();
  await pressButton(name);
}

/** A question and its control have the same label; the question comes first. */
export function getQuestion(label: string) {
  return within(screen.getAllByLabelText(label)[0]!);
}

export function getAnswer(label: string, answer: string) {
  return getQuestion(label).getByRole('radio', {name: answer});
}

export function chooseAnswer(label: string, answer: string) {
  return fireEvent.press(getAnswer(label, answer));
}

export function getInput(label: string) {
  return screen.getAllByLabelText(label).at(-1)!;
}

/** Scrolls to the card at `index` of a step whose cards have the estimated height. */
export function scrollToCard(index: number) {
  const y = index * (ESTIMATED_CARD_HEIGHT + CARD_GAP);
  return fireEvent.scroll(screen.getByTestId('question-list'), {
    nativeEvent: {contentOffset: {y}},
  });
}

export function pressSystemBack() {
  const [, handleBackPress] = addBackListener.mock.lastCall!;
  return act(
    () => void handleBackPress({type: 'hardwareBackPress', timeStamp: 0}),
  );
}

/** Returns the ids of the fields that render during `action`. Each render reads its help text. */
export async function listRenderedFields(action: () => Promise<unknown>) {
  const getHelpText = jest.spyOn(labels, 'getHelpText');
  await action();
  const fieldIds = getHelpText.mock.calls.map(([field]) => field.id);
  getHelpText.mockRestore();
  return [...new Set(fieldIds)];
}

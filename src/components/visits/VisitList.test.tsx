import {screen} from '@testing-library/react-native';
import {buildPhoto} from '../../testing/photos';
import {buildContent, buildVisit, COMPANY_ID} from '../../testing/records';
import {renderWithSession} from '../../testing/renderWithSession';
import type {TestSession} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import {VisitList} from './VisitList';

function renderList(testSession: TestSession) {
  return renderWithSession(
    <VisitList
      filter={{companyId: COMPANY_ID, includesVoid: true}}
      emptyState={{icon: 'clipboardList', title: 'No visits yet'}}
    />,
    testSession,
  );
}

const photos = [buildPhoto(), buildPhoto(), buildPhoto()];

it.each([
  ['All passed', {content: buildContent({guardrails: 'pass'})}],
  [
    '1 bad result',
    {content: buildContent({guardrails: 'fail'}), badResultCount: 1},
  ],
  ['Voided', {voidReason: 'Wrong site', badResultCount: 1}],
  [
    '1 of 3 photos',
    {content: {...buildContent(), photos}, receivedMediaIds: [photos[0]!.id]},
  ],
])('marks a card with "%s"', async (expectedLabel, overrides) => {
  const testSession = await createSessionWithForm();
  await testSession.receiveChanges({
    visits: [buildVisit(testSession.formVersion, overrides)],
  });

  await renderList(testSession);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('marks an unsent visit, and claims no pass where nothing was checked', async () => {
  const testSession = await createSessionWithForm();
  await testSession.submitVisit();

  await renderList(testSession);

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.queryByText('All passed')).toBeNull();
});

it('does not say that there are no visits while some remain to be pulled', async () => {
  const testSession = await createSessionWithForm({
    records: {hasMore: true, isBackfilling: true},
  });

  await renderList(testSession);

  expect(
    await screen.findByText('Not everything is on this phone yet'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No visits yet')).toBeNull();
});

import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {NEVER, of} from 'rxjs';
import {observeCustomers} from '../database/customers/queries';
import {createCustomer} from '../database/customers/writes';
import {COMPANY_ID} from '../testing/records';
import {renderWithSession} from '../testing/renderWithSession';
import {createTestSession} from '../testing/testSession';
import {useLiveQuery, useRetainedLiveQuery} from './useLiveQuery';

/** Only the first page ever loads. */
const observePage = jest.fn((_, {page}) => (page === 1 ? of('Page 1') : NEVER));

function Page({useQuery, page}) {
  return <Text>{useQuery(observePage, {page}) ?? 'Loading'}</Text>;
}

function CustomerNames() {
  const customers = useLiveQuery(observeCustomers, COMPANY_ID);
  return <Text>{customers?.map(({record}) => record.name).join()}</Text>;
}

beforeEach(() => observePage.mockClear());

it('shows a row as soon as it is written', async () => {
  const phone = await createTestSession();
  await renderWithSession(<CustomerNames />, phone);

  await act(() => createCustomer(phone.session, COMPANY_ID, {name: 'Acme'}));

  expect(await screen.findByText('Acme')).toBeOnTheScreen();
});

it('keeps its subscription for an equal inline argument', async () => {
  await renderWithSession(
    <Page useQuery={useLiveQuery} page={1} />,
    await createTestSession(),
  );

  await screen.rerender(<Page useQuery={useLiveQuery} page={1} />);

  expect(observePage).toHaveBeenCalledTimes(1);
});

it.each([
  ['Loading', useLiveQuery],
  ['Page 1', useRetainedLiveQuery],
])(
  'shows "%s" with %p while new arguments load',
  async (expected, useQuery) => {
    await renderWithSession(
      <Page useQuery={useQuery} page={1} />,
      await createTestSession(),
    );

    await screen.rerender(<Page useQuery={useQuery} page={2} />);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

// Reaches the states that the real server does not produce on request.
import type {ChangePage, ErrorCode, PushRequest} from '../../../src/types';
import type {Phone} from '../../support/Phone';

/** Answers every pushed operation with a refusal for `code`. */
export async function refuseOperations(
  {page}: Phone,
  code: ErrorCode,
): Promise<void> {
  await page.route('**/sync/operations', async route => {
    const {operations}: PushRequest = route.request().postDataJSON();
    const results = operations.map(({id}) => ({
      id,
      outcome: 'refused',
      changeCounter: null,
      error: {code, message: code},
    }));
    await route.fulfill({json: {results}});
  });
}

/** Lets `editPage` modify each page of changes before the phone receives it. */
export async function editPulledChanges(
  {page}: Phone,
  editPage: (changes: ChangePage) => void,
): Promise<void> {
  await page.route(/\/changes/, async route => {
    const response = await route.fetch();
    const changes: ChangePage = await response.json();
    editPage(changes);
    await route.fulfill({response, json: changes});
  });
}

/** Leaves the matching requests without a response. */
export async function stallRequests({page}: Phone, url: RegExp): Promise<void> {
  await page.route(url, () => {});
}

export async function stopInterception({page}: Phone): Promise<void> {
  await page.unrouteAll({behavior: 'ignoreErrors'});
}

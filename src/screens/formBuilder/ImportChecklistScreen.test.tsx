import {screen} from '@testing-library/react-native';
import {FileTooLargeError} from '../../services';
import {fillField, pressButton} from '../../testing/interactions';
import {renderApp} from '../../testing/renderApp';
import {createTestSession} from '../../testing/testSession';
import {pressRow} from './testing/renderBuilder';

describe('checklist import', () => {
  it('keeps the pasted text when there is no signal', async () => {
    await renderApp(
      await createTestSession({role: 'admin'}),
      'ImportChecklist',
    );
    await fillField('Or paste your checklist', '- Horn');

    await pressButton('Find the questions');
    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    await pressButton('Back');

    expect(await screen.findByDisplayValue('- Horn')).toBeOnTheScreen();
  });

  it('names the limit when the file is too large', async () => {
    const phone = await createTestSession({role: 'admin'});
    phone.services.documentPicker.pickDocument.mockRejectedValue(
      new FileTooLargeError(6e6, 5e6),
    );
    await renderApp(phone, 'ImportChecklist');

    await pressRow('Choose a file');

    expect(await screen.findByText(/Import up to 5 MB/)).toBeOnTheScreen();
  });
});

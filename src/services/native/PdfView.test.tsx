import {render} from '@testing-library/react-native';
import {NativePdfView} from './PdfView';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('react-native-pdf', () => jest.fn(() => null));

const Pdf = jest.requireMock('react-native-pdf');

it.each([
  ['Password required or incorrect password.', 'password'],
  ['Load pdf failed. path=/documents/plan.pdf', 'unreadable'],
])('reports "%s" as %s', async (message, expectedFailure) => {
  const onFailure = jest.fn();
  await render(
    <NativePdfView
      file={{root: 'documents', path: 'plan.pdf'}}
      onLoad={jest.fn()}
      onFailure={onFailure}
    />,
  );

  Pdf.mock.lastCall[0].onError(new Error(message));

  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});

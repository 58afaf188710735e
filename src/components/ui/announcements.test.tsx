import {NavigationContext} from '@react-navigation/native';
import {render, screen, waitFor} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {AccessibilityInfo, Platform} from 'react-native';
import {errors} from '../../i18n/en/errors';
import {Banner, ErrorBanner, ErrorState, showToast, TextField} from '.';

function getAnnouncements() {
  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  return jest.mocked(announce).mock.calls.map(([text]) => text);
}

afterEach(() => jest.clearAllMocks());

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('announces the error of a field with its label', async () => {
    await render(<TextField label="Email" />);

    await screen.rerender(<TextField label="Email" error="Enter an email." />);

    expect(getAnnouncements()).toEqual(['Email: Enter an email.']);
  });

  it('announces a toast', async () => {
    showToast({message: 'Saved'});

    await waitFor(() => expect(getAnnouncements()).toEqual(['Saved']));
  });
});

it.each([
  ['Required', {isRequired: true}],
  ['Enter an email.', {isRequired: true, error: 'Enter an email.'}],
])('gives a field the hint "%s"', async (expectedHint, props) => {
  await render(<TextField label="Email" {...props} />);

  expect(screen.getByHintText(expectedHint)).toHaveAccessibleName('Email');
});

describe('announcements', () => {
  it('does not repeat an error while the user types', async () => {
    await render(<TextField label="Email" value="a" error="Check it." />);

    await screen.rerender(
      <TextField label="Email" value="an" error="Check it." />,
    );

    expect(getAnnouncements()).toEqual(['Email: Check it.']);
  });

  it('announces only the first three errors that appear together', async () => {
    await render(
      <>
        {['A', 'B', 'C', 'D'].map(label => (
          <TextField key={label} label={label} error="Required" />
        ))}
      </>,
    );

    expect(getAnnouncements()).toEqual([
      'A: Required\nB: Required\nC: Required',
    ]);
  });

  it.each([
    ['a failed save', ErrorBanner],
    ['a failed load', ErrorState],
  ])('announces %s', async (_description, ErrorView) => {
    await render(<ErrorView error={new AxiosError('Network Error')} />);

    expect(getAnnouncements()).toEqual([errors.noConnection]);
  });

  it('does not announce an informational banner', async () => {
    await render(<Banner tone="blue" message="You are the only admin." />);

    expect(getAnnouncements()).toEqual([]);
  });

  it('does not announce a banner on a covered screen', async () => {
    await render(
      <NavigationContext value={{isFocused: () => false} as never}>
        <Banner tone="red" message="Not sent" />
      </NavigationContext>,
    );

    expect(getAnnouncements()).toEqual([]);
  });
});

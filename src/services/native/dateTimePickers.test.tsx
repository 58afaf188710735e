import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {IosDateTimePicker} from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {dismiss: jest.fn(), open: jest.fn()},
}));

const {default: InlinePicker, DateTimePickerAndroid} = jest.requireMock(
  '@react-native-community/datetimepicker',
);

const chosenDate = new Date(2027, 1, 3);

function createProps() {
  return {
    mode: 'date' as const,
    value: new Date(2027, 0, 8),
    locale: 'en-US',
    title: 'Due date',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => DateTimePickerAndroid.open.mockClear());

describe('on iOS', () => {
  it('confirms the chosen date once, on Done', async () => {
    const props = createProps();
    await render(<IosDateTimePicker {...props} />);

    await act(() =>
      InlinePicker.mock.lastCall[0].onValueChange({}, chosenDate),
    );
    await fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(props.onConfirm.mock.calls).toEqual([[chosenDate]]);
  });
});

describe('on Android', () => {
  it('keeps one dialog open across renders and calls the newest callback', async () => {
    const newProps = createProps();
    await render(<AndroidDateTimePicker {...createProps()} />);
    await screen.rerender(<AndroidDateTimePicker {...newProps} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, chosenDate);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(newProps.onConfirm).toHaveBeenCalledWith(chosenDate);
  });

  it.each(['onDismiss', 'onError'])('cancels on %s', async callbackName => {
    const props = createProps();
    await render(<AndroidDateTimePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0][callbackName]();

    expect(props.onCancel).toHaveBeenCalled();
  });
});

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {type ComponentProps, type ReactElement, useState} from 'react';
import {Keyboard} from 'react-native';
import {ServicesContext} from '../../services';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {createTestServices} from '../../testing/services';
import {
  Button,
  DateField,
  DateRangeSheet,
  List,
  MenuSheet,
  MultiSelectSheet,
  Screen,
  ScreenErrorBoundary,
  SelectField,
  showToast,
  Text,
  ToastHost,
  useDisclosure,
} from '.';

const TRADES = [
  'Carpet',
  'Concrete',
  'Drywall',
  'Eléctrico',
  'Framing',
  'Paint',
  'Plumbing',
  'Roofing',
  'Tile',
].map(label => ({value: label, label}));

function renderPart(part: ReactElement) {
  return render(
    <ServicesContext value={createTestServices()}>
      <ToastHost />
      {part}
    </ServicesContext>,
  );
}

function confirmDate(date: Date) {
  return fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
}

describe('Button', () => {
  it('ignores presses while loading', async () => {
    const onPress = jest.fn();
    await renderPart(<Button label="Save" isLoading onPress={onPress} />);

    await pressButton('Save');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('List', () => {
  function renderList(props: Partial<ComponentProps<typeof List<string>>>) {
    return renderPart(
      <List<string>
        items={[]}
        renderItem={({item}) => <Text>{item}</Text>}
        emptyState={{icon: 'users', title: 'No customers yet'}}
        {...props}
      />,
    );
  }

  it('shows a skeleton while loading', async () => {
    await renderList({items: undefined});

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  it('ignores the late layout event of a removed row', async () => {
    function ShrinkingList() {
      const [items, setItems] = useState(['Oak Homes', 'Peña Group']);
      return (
        <List
          items={items}
          header={<Button label="Remove" onPress={() => setItems([])} />}
          renderItem={({item}) => <Text>{item}</Text>}
        />
      );
    }
    await renderPart(<ShrinkingList />);
    const {onLayout} = screen.getByText('Peña Group').parent!.props;

    await pressButton('Remove');

    expect(() =>
      onLayout({nativeEvent: {layout: {width: 358, height: 64}}}),
    ).not.toThrow();
  });

  it.each([
    ['Oak Homes', {items: ['Oak Homes']}],
    ['No customers yet', {}],
    ['No matches', {isFiltered: true}],
    ['No signal', {error: new AxiosError('Network Error')}],
    ['This didn’t load', {error: new Error('Query failed')}],
  ])('shows "%s"', async (expectedText, props) => {
    await renderList(props);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  it('runs a menu item only after the menu has closed', async () => {
    const visibilityAtPress: boolean[] = [];
    let isMenuVisible = false;
    function Menu() {
      const menu = useDisclosure();
      isMenuVisible = menu.isVisible;
      const items = [
        {label: 'Share', onPress: () => visibilityAtPress.push(isMenuVisible)},
      ];
      return (
        <>
          <Button label="Open" onPress={menu.open} />
          <MenuSheet
            title="Visit"
            items={items}
            isVisible={menu.isVisible}
            onClose={menu.close}
          />
        </>
      );
    }
    await renderPart(<Menu />);

    await pressButton('Open');
    await pressButton('Share');

    expect(visibilityAtPress).toEqual([false]);
  });

  it('searches options ignoring case and accents', async () => {
    await renderPart(
      <SelectField
        label="Trade"
        options={TRADES}
        value={null}
        onChange={jest.fn()}
      />,
    );

    await pressButton('Trade: Choose');
    await fillField('Search', 'ELEC');

    expect(screen.getByRole('radio')).toHaveTextContent('Eléctrico');
  });

  it('unchecks one of several selected options', async () => {
    const onChange = jest.fn();
    await renderPart(
      <MultiSelectSheet
        isVisible
        onClose={jest.fn()}
        title="Trades"
        options={TRADES}
        values={['Paint', 'Tile']}
        onChange={onChange}
      />,
    );

    await pressRole('checkbox', 'Paint');

    expect(onChange).toHaveBeenCalledWith(['Tile']);
  });

  it('keeps an Undo toast that was shown as its sheet closed', async () => {
    const onUndo = jest.fn();
    await renderPart(
      <SelectField
        label="Trade"
        options={TRADES}
        value={null}
        onChange={() => showToast({message: 'Changed', onUndo})}
      />,
    );
    await pressButton('Trade: Choose');
    await pressRole('radio', 'Paint');

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Changed')).toBeNull();
  });
});

describe('text', () => {
  const EMAIL = 'dana.kim.accounting@example.com';

  it('lets a long email address wrap between its parts', async () => {
    await renderPart(<Text>{`Sent to ${EMAIL}`}</Text>);

    expect(
      screen.getByText(
        'Sent to dana\u200b.kim\u200b.accounting\u200b@example.com',
      ),
    ).toBeOnTheScreen();
  });

  it('leaves an address that can be copied unchanged', async () => {
    await renderPart(<Text selectable>{EMAIL}</Text>);

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });
});

describe('toasts', () => {
  it('rises above a bottom bar that grows', async () => {
    await renderPart(<Screen footer={<Text>30 answers left</Text>} />);
    await act(() => showToast({message: 'Saved'}));

    await fireEvent(screen.getByText('30 answers left').parent!, 'layout', {
      nativeEvent: {layout: {height: 200}},
    });

    expect(screen.getByRole('status').parent).toHaveStyle({marginBottom: 212});
  });
});

describe('dates', () => {
  it('dismisses the keyboard as the picker opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderPart(
      <DateField label="Due" value={null} onChange={jest.fn()} />,
    );

    await pressButton(/^Due:/);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('reports the local day of a date picked late at night', async () => {
    const onChange = jest.fn();
    await renderPart(
      <DateField label="Due" value={null} onChange={onChange} />,
    );

    await pressButton(/^Due:/);
    await confirmDate(new Date(2027, 0, 8, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2027-01-08');
  });

  it('moves the end of a range with a start that passes it', async () => {
    const onChange = jest.fn();
    await renderPart(
      <DateRangeSheet
        isVisible
        onClose={jest.fn()}
        value={{start: '2027-01-01', end: '2027-01-05'}}
        onChange={onChange}
      />,
    );

    await pressButton('From: Jan 1, 2027');
    await confirmDate(new Date(2027, 0, 8));

    expect(onChange).toHaveBeenCalledWith({
      start: '2027-01-08',
      end: '2027-01-08',
    });
  });
});

describe('ScreenErrorBoundary', () => {
  it('renders its screen again on retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    let isFailing = true;
    function FailingScreen() {
      if (isFailing) {
        throw new Error('Render failed');
      }
      return <Text>Visits</Text>;
    }
    await renderPart(
      <ScreenErrorBoundary>
        <FailingScreen />
      </ScreenErrorBoundary>,
    );
    consoleError.mockRestore();
    isFailing = false;

    await pressButton('Try again');

    expect(screen.getByText('Visits')).toBeOnTheScreen();
  });
});

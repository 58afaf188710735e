import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BottomSheet, type SheetProps} from './BottomSheet';
import type {Action} from './Button';
import {ListRow} from './ListRow';
import {useActionAfterClose} from './useActionAfterClose';

export interface MenuItem extends Action {
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface Props extends SheetProps {
  /** An item's `onPress` runs after the sheet has closed. */
  items: readonly MenuItem[];
}

export function MenuSheet({
  items,
  onClosed,
  ...sheetProps
}: Props): ReactElement {
  const {closeThenRun, runPendingAction} = useActionAfterClose(
    sheetProps.onClose,
  );
  return (
    <BottomSheet
      {...sheetProps}
      onClosed={() => {
        onClosed?.();
        runPendingAction();
      }}>
      <View>
        {items.map(({label, description, onPress, ...rowProps}) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            subtitle={description}
            hasChevron={false}
            onPress={() => closeThenRun(onPress)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

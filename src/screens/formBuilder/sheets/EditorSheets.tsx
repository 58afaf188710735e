import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useRetainedValue} from '../../../hooks/useRetainedValue';
import {selectEditor} from '../../../redux/formEditor/selectors';
import {sheetClosed} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {FieldSheet} from './FieldSheet';
import {FormSettingsSheet} from './FormSettingsSheet';
import {StepSheet} from './StepSheet';

/** The editor and the publish screen both have the sheets; the focused one shows them. */
export function EditorSheets(): ReactElement | null {
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const openSheet = useAppSelector(state => selectEditor(state).sheet);
  // A closing sheet keeps its content until it has left the screen.
  const sheet = useRetainedValue(openSheet ?? undefined);
  if (!isFocused || !sheet) {
    return null;
  }

  const overlayProps = {
    isVisible: openSheet !== null,
    onClose: () => dispatch(sheetClosed()),
  };
  switch (sheet.kind) {
    case 'form':
      return <FormSettingsSheet {...overlayProps} />;
    case 'step':
      return <StepSheet {...overlayProps} sheet={sheet} />;
    case 'field':
      return <FieldSheet {...overlayProps} sheet={sheet} />;
    case 'translation':
      return null;
  }
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeypadButton} from './KeypadButton';
import {KeypadRow} from './KeypadRow';

const FRACTION_ROWS = [
  ['1/16', '1/8', '3/16', '1/4', '5/16'],
  ['3/8', '7/16', '1/2', '9/16', '5/8'],
  ['11/16', '3/4', '13/16', '7/8', '15/16'],
];

interface Props {
  onSelect: (fraction: string) => void;
  onCancel: () => void;
}

/** Every sixteenth of an inch, in the order of a tape. */
export function FractionKeys({onSelect, onCancel}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {FRACTION_ROWS.map((fractions, index) => (
        <KeypadRow key={index}>
          {fractions.map(fraction => (
            <KeypadButton
              key={fraction}
              label={fraction}
              variant={fraction.endsWith('/16') ? 'digit' : 'mark'}
              onPress={() => onSelect(fraction)}
            />
          ))}
        </KeypadRow>
      ))}
      <KeypadRow>
        <KeypadButton
          label={t('runner.keypad.digits')}
          variant="digit"
          onPress={onCancel}
        />
      </KeypadRow>
    </>
  );
}

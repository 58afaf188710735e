import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../../components/ui';
import type {LengthUnit} from '../../../../types';
import type {TapeKey} from '../../tapeKeys';
import {KeypadButton} from './KeypadButton';
import {KeypadRow} from './KeypadRow';

const ROWS = [
  {digits: ['7', '8', '9'], imperialUnit: 'ft', fraction: '½', metricUnit: 'm'},
  {
    digits: ['4', '5', '6'],
    imperialUnit: 'in',
    fraction: '¼',
    metricUnit: 'cm',
  },
  {
    digits: ['1', '2', '3'],
    imperialUnit: null,
    fraction: '¾',
    metricUnit: 'mm',
  },
] as const;

interface Props {
  isMetric: boolean;
  /** The main key. */
  action: Action;
  onKeyPress: (key: TapeKey) => void;
  onShowFractions: () => void;
}

export function DigitKeys({
  isMetric,
  action,
  onKeyPress,
  onShowFractions,
}: Props): ReactElement {
  const {t} = useTranslation();

  function renderDigit(text: string): ReactElement {
    return (
      <KeypadButton
        key={text}
        label={text}
        variant="digit"
        onPress={() => onKeyPress({kind: 'digit', text})}
      />
    );
  }

  function renderUnit(unit: LengthUnit | null): ReactElement {
    return unit ? (
      <KeypadButton
        label={t(`runner.keypad.units.${unit}`)}
        variant="mark"
        columnSpan={isMetric ? 2 : 1}
        onPress={() => onKeyPress({kind: 'unit', unit})}
      />
    ) : (
      <KeypadButton
        label={t('runner.keypad.fractions')}
        symbol="/16"
        variant="mark"
        onPress={onShowFractions}
      />
    );
  }

  return (
    <>
      {ROWS.map(({digits, imperialUnit, fraction, metricUnit}) => (
        <KeypadRow key={fraction}>
          {digits.map(renderDigit)}
          {renderUnit(isMetric ? metricUnit : imperialUnit)}
          {!isMetric && (
            <KeypadButton
              label={fraction}
              variant="mark"
              onPress={() => onKeyPress({kind: 'fraction', text: fraction})}
            />
          )}
        </KeypadRow>
      ))}
      <KeypadRow>
        {['.', '0'].map(renderDigit)}
        <KeypadButton
          label={t('runner.keypad.backspace')}
          icon="delete"
          variant="digit"
          onPress={() => onKeyPress({kind: 'backspace'})}
        />
        <KeypadButton {...action} variant="action" columnSpan={2} />
      </KeypadRow>
    </>
  );
}

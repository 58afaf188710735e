import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, IconButton, Row, Text} from '../../../components/ui';

interface Props {
  subject: 'step' | 'field';
  index: number;
  siblingCount: number;
  onMove: (index: number) => void;
}

/** Reorders an element without dragging. */
export function PositionRow({
  subject,
  index,
  siblingCount,
  onMove,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Row>
      <Column isFlexible>
        <Text variant="card" aria-live="polite">
          {t(`formBuilder.${subject}.position`, {
            number: index + 1,
            total: siblingCount,
          })}
        </Text>
      </Column>
      <IconButton
        icon="arrowUp"
        label={t('formBuilder.editor.moveUp')}
        isDisabled={index <= 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrowDown"
        label={t('formBuilder.editor.moveDown')}
        isDisabled={index >= siblingCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}

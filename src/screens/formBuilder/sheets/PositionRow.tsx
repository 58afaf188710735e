import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  announceMessage,
  Column,
  IconButton,
  Row,
  Text,
} from '../../../components/ui';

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

  function describePosition(positionIndex: number): string {
    return t(`formBuilder.${subject}.position`, {
      number: positionIndex + 1,
      total: siblingCount,
    });
  }

  function moveElement(newIndex: number): void {
    onMove(newIndex);
    announceMessage(describePosition(newIndex));
  }

  return (
    <Row>
      <Column isFlexible>
        <Text variant="card">{describePosition(index)}</Text>
      </Column>
      <IconButton
        icon="arrowUp"
        label={t('formBuilder.editor.moveUp')}
        isDisabled={index <= 0}
        onPress={() => moveElement(index - 1)}
      />
      <IconButton
        icon="arrowDown"
        label={t('formBuilder.editor.moveDown')}
        isDisabled={index >= siblingCount - 1}
        onPress={() => moveElement(index + 1)}
      />
    </Row>
  );
}

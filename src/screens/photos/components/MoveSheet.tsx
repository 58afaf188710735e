import {useRef} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectSheet} from '../../../components/ui';
import type {Question} from '../useQuestions';

interface Props {
  isVisible: boolean;
  questions: Question[];
  currentKey?: string;
  /** Runs once the sheet is gone, because moving the last photo closes the screen. */
  onMove: (answerKey: string) => void;
  onClose: () => void;
}

export function MoveSheet({
  questions,
  currentKey,
  onMove,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const chosenKey = useRef<string>(null);
  return (
    <SelectSheet
      {...sheetProps}
      title={t('photos.moveTitle')}
      options={questions}
      value={currentKey}
      onSelect={answerKey => {
        chosenKey.current = answerKey;
      }}
      onClosed={() => {
        if (chosenKey.current !== null && chosenKey.current !== currentKey) {
          onMove(chosenKey.current);
        }
        chosenKey.current = null;
      }}
    />
  );
}

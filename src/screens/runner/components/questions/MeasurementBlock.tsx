import type {ReactElement} from 'react';
import {Divider, Row} from '../../../../components/ui';
import {findNextLength, type Question} from '../../questions';
import {LengthReadings} from '../inputs/LengthReadings';
import {AnswerDetails} from './AnswerDetails';
import {MeasurementCell} from './MeasurementCell';

interface Props {
  questions: Question[];
}

/** Lengths side by side, with their live results below. */
export function MeasurementBlock({questions}: Props): ReactElement {
  const lengths = questions.filter(({field}) => field.type === 'measure');
  const results = questions.filter(({field}) => field.type === 'calculated');

  function renderCells(cellQuestions: Question[]): ReactElement | null {
    return cellQuestions.length > 0 ? (
      <Row align="flex-start" isWrapping>
        {cellQuestions.map(question => (
          <MeasurementCell key={question.key} question={question} />
        ))}
      </Row>
    ) : null;
  }

  return (
    <>
      {renderCells(lengths)}
      {lengths.map(
        question =>
          question.field.type === 'measure' && (
            <LengthReadings
              key={question.key}
              question={question}
              unit={question.field.unit}
              nextQuestion={findNextLength(lengths, question.key)}
            />
          ),
      )}
      {lengths.length > 0 && results.length > 0 && <Divider />}
      {renderCells(results)}
      {questions.map(question => (
        <AnswerDetails
          key={question.key}
          question={question}
          isLabelHidden={questions.length === 1}
        />
      ))}
    </>
  );
}

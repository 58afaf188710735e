import {Fragment, type ReactElement, useState} from 'react';
import {Accordion, Divider} from '../../../components/ui';
import {indexById} from '../../../forms/editing/comparison';
import {listFields} from '../../../forms/fields';
import {joinLabels} from '../../../forms/labels';
import {getFieldQuantities} from '../../../forms/quantities';
import type {FormDefinition, FormField, FormStep} from '../../../types';
import {
  getFieldName,
  getStepName,
  summarizeField,
  summarizeStep,
  useWording,
} from '../descriptions';
import {FieldSummaryRow} from './FieldSummaryRow';
import {PageChips} from './PageChips';

const PAGE_SIZE = 50;

interface Props {
  definition: FormDefinition;
}

function OutlineFields({
  definition,
  step,
}: Props & {step: FormStep}): ReactElement {
  const wording = useWording();
  const [startIndex, setStartIndex] = useState(0);
  const fieldsById = indexById(listFields(definition));
  const quantities = getFieldQuantities(definition);

  function summarizeOutlineField(field: FormField): string {
    const source =
      field.visibleWhen && fieldsById.get(field.visibleWhen.fieldId);
    return summarizeField(
      wording,
      {field, quantity: quantities.get(field.id)},
      source ? {field: source, quantity: quantities.get(source.id)} : undefined,
    );
  }

  return (
    <>
      <PageChips
        itemCount={step.fields.length}
        pageSize={PAGE_SIZE}
        startIndex={startIndex}
        onChange={setStartIndex}
      />
      {step.fields
        .slice(startIndex, startIndex + PAGE_SIZE)
        .map((field, index) => (
          <Fragment key={field.id}>
            {index > 0 && <Divider />}
            <FieldSummaryRow
              field={field}
              title={getFieldName(wording, field)}
              subtitle={summarizeOutlineField(field)}
            />
          </Fragment>
        ))}
    </>
  );
}

/** The read-only steps and questions of a template, a version or an import. */
export function StepOutline({definition}: Props): ReactElement {
  const wording = useWording();
  const [expandedIndexes, setExpandedIndexes] = useState<
    Record<number, boolean>
  >({0: true});
  return (
    <>
      {definition.steps.map((step, index) => (
        <Accordion
          key={step.id}
          title={joinLabels(String(index + 1), getStepName(wording, step))}
          subtitle={summarizeStep(wording, step)}
          isExpanded={Boolean(expandedIndexes[index])}
          onToggle={() =>
            setExpandedIndexes({
              ...expandedIndexes,
              [index]: !expandedIndexes[index],
            })
          }>
          <OutlineFields definition={definition} step={step} />
        </Accordion>
      ))}
    </>
  );
}

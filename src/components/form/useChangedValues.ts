import {useState} from 'react';

/**
 * Returns a function that keeps the values which differ from `record` as it was when
 * the form opened. Saving the others would undo an edit that has arrived since.
 */
export function useChangedValues<Values extends object>(
  record: Values | undefined,
): (values: Partial<Values>) => Partial<Values> {
  const [initialRecord] = useState(record);

  return values =>
    Object.fromEntries(
      Object.entries(values).filter(
        ([key, value]) => value !== initialRecord?.[key as keyof Values],
      ),
    ) as Partial<Values>;
}

import type {Photo} from '../../types';
import type {Question} from './useQuestions';

export const COLUMN_COUNT = 3;

type Heading = Pick<Question, 'label' | 'description'>;

export interface PhotoRow {
  key: string;
  /** Set on the first row of a question. */
  heading: Heading | null;
  photos: Photo[];
}

/** Splits `photos` into grid rows by question. Those of no visible question come last. */
export function buildPhotoRows(
  photos: Photo[],
  questions: Question[],
  hiddenHeading: Heading,
): PhotoRow[] {
  const visiblePhotos = new Set(questions.flatMap(question => question.photos));
  const hiddenGroup = {
    ...hiddenHeading,
    value: '',
    photos: photos.filter(photo => !visiblePhotos.has(photo)),
  };
  return [...questions, hiddenGroup].flatMap(group =>
    Array.from(
      {length: Math.ceil(group.photos.length / COLUMN_COUNT)},
      (_, rowIndex) => ({
        key: `${group.value}/${rowIndex}`,
        heading: rowIndex === 0 ? group : null,
        photos: group.photos.slice(
          rowIndex * COLUMN_COUNT,
          (rowIndex + 1) * COLUMN_COUNT,
        ),
      }),
    ),
  );
}

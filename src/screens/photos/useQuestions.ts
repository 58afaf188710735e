import {useMemo} from 'react';
import {useScopeDraft} from '../../components/photos/usePhotos';
import type {PhotoScope} from '../../database/media/tables';
import {buildAnswerKey} from '../../forms/answerKeys';
import {evaluateVisit} from '../../forms/evaluateVisit';
import {getLabel} from '../../forms/labels';
import {formatInstanceTitle} from '../../forms/summary';
import {useLanguage} from '../../i18n';
import type {Photo} from '../../types';

export interface Question {
  /** The answer key. */
  value: string;
  label: string;
  /** The step or the repeat item. */
  description: string;
  photos: Photo[];
}

/** Returns a draft's visible questions that can hold photos, in form order. */
export function useQuestions(scope: PhotoScope): Question[] {
  const draft = useScopeDraft(scope);
  const language = useLanguage();
  return useMemo(() => {
    if (!draft) {
      return [];
    }
    const questions = new Map<string, Question>();
    const {steps} = evaluateVisit(draft.definition, draft.content);
    for (const section of steps.flatMap(step => step.sections)) {
      const description = section.instance
        ? formatInstanceTitle(section, language)
        : getLabel(section.step, language);
      for (const {key, field} of section.answers) {
        if (field.type !== 'calculated' && field.type !== 'attachment') {
          questions.set(key, {
            value: key,
            label: getLabel(field, language),
            description,
            photos: [],
          });
        }
      }
    }
    for (const photo of draft.content.photos) {
      questions
        .get(buildAnswerKey(photo.fieldId, photo.instanceId))
        ?.photos.push(photo);
    }
    return [...questions.values()];
  }, [draft, language]);
}

import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitDraft} from '../../database/drafts/table';
import {getFormTitle, joinLabels} from '../../forms/labels';
import {getVisitName} from '../../forms/summary';
import {useToday} from '../../hooks/useToday';
import {useFormatters, useLanguage} from '../../i18n';
import {useCurrentMembership, useMembership} from '../../session/hooks';
import {useVisitSubject} from '../runner/hooks/useVisitSubject';
import {findStepPage} from '../runner/page';
import {getDraftProgress} from '../runner/progress';

interface DraftSummary {
  title: string;
  /** "Maple Court · WO-1042", with the company unless it is the current one. */
  subject: string;
  stepLabel: string;
  savedLabel: string;
  /** From 0 to 1. */
  progress: number;
}

export function useDraftSummary(draft: VisitDraft): DraftSummary {
  const {t} = useTranslation();
  const language = useLanguage();
  const {formatTime, formatShortDate, toCalendarDate} = useFormatters();
  const {customerName, siteName} = useVisitSubject(draft);
  const isOtherCompany = useCurrentMembership()?.companyId !== draft.companyId;
  const companyName = useMembership(draft.companyId)?.companyName;
  const {steps, evaluation} = useMemo(() => getDraftProgress(draft), [draft]);
  const page = findStepPage(draft, steps);
  const stepNumber = page ? page.stepIndex + 1 : steps.length;
  const isSavedToday = useToday() === toCalendarDate(draft.updatedAt);

  return {
    title: getFormTitle(draft.definition, language),
    subject: joinLabels(
      siteName ?? customerName ?? getVisitName(evaluation, language),
      draft.workOrder,
      isOtherCompany && companyName,
    ),
    stepLabel: t('runner.stepOf', {number: stepNumber, total: steps.length}),
    savedLabel: t('home.drafts.saved', {
      time: (isSavedToday ? formatTime : formatShortDate)(draft.updatedAt),
    }),
    progress: stepNumber / Math.max(steps.length, 1),
  };
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_OPTIONS} from '../../i18n';
import {FieldFrame, SegmentedControl, SwitchRow} from '../ui';
import type {ReportOptionsState} from './useReportOptions';

interface Props {
  options: ReportOptionsState;
  isDisabled: boolean;
}

export function ReportOptionFields({
  options: {values, changeValues},
  isDisabled,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FieldFrame label={t('reports.language')}>
        <SegmentedControl
          label={t('reports.language')}
          options={LANGUAGE_OPTIONS}
          value={values.language}
          onChange={language => changeValues({language})}
          isDisabled={isDisabled}
        />
      </FieldFrame>
      <SwitchRow
        title={t('reports.includeNotes')}
        subtitle={t('reports.officeOnlyHint')}
        value={values.includesNotes}
        onChange={includesNotes => changeValues({includesNotes})}
        isDisabled={isDisabled}
      />
    </>
  );
}

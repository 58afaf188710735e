import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  Divider,
  Heading,
  IconTile,
  Row,
  Text,
} from '../../components/ui';
import {joinLabels} from '../../forms/labels';
import {useFormatters} from '../../i18n';
import type {CustomerImportResult, RowIssue} from '../../types';

const MAX_LISTED_ISSUE_COUNT = 10;

interface Props {
  fileName: string;
  result: CustomerImportResult;
}

export function ImportPreview({fileName, result}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {errors, warnings, ignoredColumns} = result;
  const isValid = errors.length === 0;
  const counts = [
    ['newCustomers', result.addedCustomerCount],
    ['newSites', result.addedSiteCount],
    ['existingCustomers', result.existingCustomerCount],
  ] as const;

  function describeIssues(issues: RowIssue[]): string {
    const lines = issues
      .slice(0, MAX_LISTED_ISSUE_COUNT)
      .map(({sheetName, rowNumber, columnName, code}) => {
        const location = joinLabels(
          sheetName,
          t('customerImport.row', {rowNumber}),
        );
        return `${location}: ${t(`customerImport.issues.${code}`, {columnName})}`;
      });
    const remainingCount = issues.length - lines.length;
    if (remainingCount > 0) {
      lines.push(t('customerImport.moreIssues', {remainingCount}));
    }
    return lines.join('\n');
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon="fileSpreadsheet" tone={isValid ? 'green' : 'red'} />
          <Heading title={fileName} />
        </Row>
        {isValid &&
          counts.map(([key, count]) => (
            <Fragment key={key}>
              <Divider />
              <Row accessible justify="space-between">
                <Text>{t(`customerImport.${key}`)}</Text>
                <Text variant="section">{formatNumber(count)}</Text>
              </Row>
            </Fragment>
          ))}
      </Card>
      {!isValid && (
        <Banner
          tone="red"
          title={t('customerImport.errorsTitle')}
          message={describeIssues(errors)}
        />
      )}
      {warnings.length > 0 && (
        <Banner
          tone="amber"
          title={t('customerImport.warningsTitle')}
          message={describeIssues(warnings)}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          tone="amber"
          message={t('customerImport.ignoredColumns', {
            columns: ignoredColumns.join(', '),
          })}
        />
      )}
    </>
  );
}

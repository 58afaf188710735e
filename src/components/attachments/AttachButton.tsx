import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, Text} from '../ui';
import {ATTACHMENT_LIMITS, type PdfAttaching} from './useAttachPdf';

export function AttachButton({
  attachPdf,
  isAttaching,
}: PdfAttaching): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="sm">
      <Button
        variant="dashed"
        icon="paperclip"
        label={t('attachments.attach')}
        isLoading={isAttaching}
        onPress={attachPdf}
      />
      <Text variant="caption" align="center">
        {t('attachments.limits', ATTACHMENT_LIMITS)}
      </Text>
    </Column>
  );
}

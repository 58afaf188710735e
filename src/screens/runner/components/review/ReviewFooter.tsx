import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, Row, Text} from '../../../../components/ui';
import type {DraftPurpose} from '../../../../database/drafts/table';

interface Props {
  purpose: DraftPurpose;
  remainingCount: number;
  isFinishing: boolean;
  onBack: (() => void) | null;
  onFinish: () => void;
}

export function ReviewFooter({
  purpose,
  remainingCount,
  isFinishing,
  onBack,
  onFinish,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="sm" isFlexible>
      {remainingCount > 0 && (
        <Text variant="caption" align="center">
          {t('runner.answersLeft', {count: remainingCount})}
        </Text>
      )}
      <Row align="stretch">
        {onBack && (
          <Button
            variant="secondary"
            label={t('common.back')}
            isDisabled={isFinishing}
            onPress={onBack}
          />
        )}
        <Button
          isFlexible
          icon={purpose === 'visit' ? 'send' : 'check'}
          label={t(`runner.review.finish.${purpose}`)}
          isDisabled={remainingCount > 0}
          isLoading={isFinishing}
          onPress={onFinish}
        />
      </Row>
    </Column>
  );
}

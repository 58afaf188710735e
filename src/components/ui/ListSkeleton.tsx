import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from './Card';
import {Column} from './Column';
import {Row} from './Row';
import {Skeleton} from './Skeleton';

const CARD_OPACITIES = [1, 0.8, 0.6, 0.4];

export function ListSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md">
      {CARD_OPACITIES.map(opacity => (
        <Card key={opacity} style={{opacity}}>
          <Row gap="md">
            <Skeleton width={42} height={42} />
            <Column gap="sm" isFlexible>
              <Skeleton width="60%" height={14} />
              <Skeleton width="85%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

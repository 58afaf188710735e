import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Heading} from './Heading';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {surfaces} from './surfaces';

interface Props {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: 'back' | 'close';
  /** Defaults to going back one screen. */
  onBack?: () => void;
  right?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleLineCount,
  leading = 'back',
  onBack,
  right,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md" style={surfaces.header}>
      <IconButton
        icon={leading === 'back' ? 'chevronLeft' : 'x'}
        label={t(`common.${leading}`)}
        onPress={onBack ?? navigation.goBack}
      />
      <Heading
        title={title}
        subtitle={subtitle}
        numberOfLines={2}
        subtitleLineCount={subtitleLineCount}
      />
      {right}
    </Row>
  );
}

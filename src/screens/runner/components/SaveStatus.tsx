import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile, Pill, useScaledWidth} from '../../../components/ui';
import type {DraftPurpose} from '../../../database/drafts/table';

/** In a narrower window, at the default text size, the label would squeeze the form's title. */
const MIN_LABELED_WIDTH = 360;

const STATUSES = {
  visit: {tone: 'green', icon: 'check', label: 'common.saved'},
  edit: {tone: 'blue', icon: 'pencil', label: 'runner.status.edit'},
  tryOut: {tone: 'violet', icon: 'eye', label: 'runner.status.tryOut'},
  failed: {tone: 'red', icon: 'triangleAlert', label: 'runner.status.notSaved'},
} as const;

interface Props {
  /** The draft's purpose while its saves succeed. */
  status: DraftPurpose | 'failed';
}

export function SaveStatus({status}: Props): ReactElement {
  const {t} = useTranslation();
  const {tone, icon, label} = STATUSES[status];
  return useScaledWidth() >= MIN_LABELED_WIDTH ? (
    <Pill tone={tone} icon={icon} label={t(label)} />
  ) : (
    <View accessible role="img" aria-label={t(label)}>
      <IconTile tone={tone} icon={icon} size={32} />
    </View>
  );
}

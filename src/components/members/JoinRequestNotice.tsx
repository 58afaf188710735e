import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../ui';
import {useJoinRequests} from './useJoinRequests';

const MAX_NAME_COUNT = 3;

/** Tells an admin who is waiting for approval. Renders nothing otherwise. */
export function JoinRequestNotice(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const names = useJoinRequests().map(({record}) => record.displayName);
  if (names.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="userPlus"
        tone="amber"
        title={t('members.requestCount', {count: names.length})}
        subtitle={names.length <= MAX_NAME_COUNT ? names.join(', ') : undefined}
        onPress={() => navigation.navigate('Members')}
      />
    </RowGroup>
  );
}

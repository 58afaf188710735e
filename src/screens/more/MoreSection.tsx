import {CommonActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow, RowGroup, SectionHeader} from '../../components/ui';
import {usePermittedItems} from '../../navigation/usePermittedItems';
import type {MoreRow} from './moreRows';

interface Props {
  title: string;
  rows: MoreRow[];
}

export function MoreSection({title, rows}: Props): ReactElement {
  const navigation = useNavigation();
  const permittedRows = usePermittedItems(rows);
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {permittedRows.map(row => (
          <ListRow
            key={row.route}
            icon={row.icon}
            tone={row.tone}
            title={row.title}
            subtitle={row.subtitle}
            badge={row.Badge && <row.Badge />}
            onPress={() =>
              navigation.dispatch(CommonActions.navigate(row.route))
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {FollowUpBrowser} from './components/FollowUpBrowser';

export function FollowUpListScreen({
  route,
}: RootScreenProps<'FollowUpList'>): ReactElement {
  return <FollowUpBrowser Header={ScreenHeader} scope={route.params} />;
}

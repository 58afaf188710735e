import type {ReactElement} from 'react';
import {TabHeader} from '../../components/ui';
import {FollowUpBrowser} from './components/FollowUpBrowser';

export function FollowUpsScreen(): ReactElement {
  return <FollowUpBrowser Header={TabHeader} />;
}

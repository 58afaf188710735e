import type {Api} from '../../api/createApi';
import type {WriteContext} from '../../database/writeContext';
import type {Services} from '../../services';

export interface MediaContext extends WriteContext {
  services: Services;
  api: Api;
}

export {auth} from './auth';
export {common} from './common';
export {companies} from './companies';
export {errors} from './errors';
export {more} from './more';
export {settings} from './settings';
export {syncStatus} from './syncStatus';
export {validation} from './validation';

export {account} from './account';
export {common} from './common';
export {errors} from './errors';
export {home} from './home';

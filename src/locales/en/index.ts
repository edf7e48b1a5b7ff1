export {account} from './account';
export {common} from './common';
export {converter} from './converter';
export {errors} from './errors';
export {home} from './home';
export {patterns} from './patterns';
export {tracker} from './tracker';
export {projects} from './projects';

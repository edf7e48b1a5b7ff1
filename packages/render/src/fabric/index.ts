export type * from './cloth';
export {layOut} from './layOut';
export {sketch} from './sketch';

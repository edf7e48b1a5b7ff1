export type * from './cloth';
export {layOut} from './layOut';

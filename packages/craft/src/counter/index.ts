export * from './carryOver';
export * from './history';
export * from './move';
export * from './plan';
export {isDone, legAt, positionIn, rowsAt, type Position, type StoredPosition} from './position';

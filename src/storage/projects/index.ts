export {count, turnPiece, type Input, type Lap} from './counting';
export * from './extras';
export {
  deleteProject,
  duplicateProject,
  finishProject,
  NO_DETAILS,
  projectsOfPattern,
  renameProject,
  reopenProject,
  saveDetails,
  startPlainCounter,
  startPractice,
  startProject,
} from './lifecycle';
export * from './otherPlaces';
export * from './pausing';
export * from './preferences';
export * from './steps';

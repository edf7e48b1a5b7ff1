export type {Cue} from './cues';
export {createGuide, nameOf, spotBefore, type Guide, type RowName, type Spot} from './guide';
export type {NextStitch} from './nextStitch';
export * from './outline';
export * from './progress';
export {timesOf, turnOn, type Schedule} from './schedule';
export * from './slips';
export * from './standing';

import {mergeDetails, mergeEntries, withViewing, type RecordKind, type RecordOf} from './records';

/** Carries into the later of two versions whatever of the earlier must not be lost. */
export type Merge<Record> = (later: Record, earlier: Record) => Record;

/** A kind without an entry keeps its later version whole. A merge is pure and repeatable. */
export const recordMerges: {[Kind in RecordKind]?: Merge<RecordOf<Kind>>} = {
  lessonProgress: withViewing,
  projectDetails: mergeDetails,
  projectReminders: mergeEntries('reminders'),
  projectCounters: mergeEntries('counters'),
};

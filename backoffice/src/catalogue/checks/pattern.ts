import {readPatternFile, type PatternFile} from '../patternFile';
import {describe, Unreadable, type Problem} from '../source';
import {checkCompleteness} from './completeness';
import {checkLevel} from './level';
import {checkNumbering, checkReferences, checkRows} from './rows';
import {checkFit, checkFlatness, checkGauge, checkPlacement} from './shape';

const CHECKS = [
  checkNumbering,
  checkReferences,
  checkCompleteness,
  checkGauge,
  checkFit,
  checkFlatness,
  checkPlacement,
  checkLevel,
];

function problemsOf(file: PatternFile): Problem[] {
  // Sizes and shapes mean nothing until the rows add up.
  const faults = checkRows(file);
  return faults.length > 0 ? faults : CHECKS.flatMap(check => [...check(file)]);
}

/** Reads and checks a pattern file. Each problem names the file, the line and the cause. */
export function checkPattern(path: string): {file: PatternFile | null; problems: string[]} {
  const worded = (problems: Problem[]) => problems.map(problem => describe(path, problem));
  try {
    const file = readPatternFile(path);
    return {file, problems: file.header.withdrawn ? [] : worded(problemsOf(file))};
  } catch (error) {
    if (error instanceof Unreadable) return {file: null, problems: worded(error.problems)};
    throw error;
  }
}

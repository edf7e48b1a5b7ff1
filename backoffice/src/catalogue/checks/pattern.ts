import {readPatternFile, type PatternFile} from '../patternFile';
import {checkFile, type Problem} from '../source';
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
  if (file.header.withdrawn) return [];
  // Sizes and shapes mean nothing until the rows add up.
  const faults = checkRows(file);
  return faults.length > 0 ? faults : CHECKS.flatMap(check => [...check(file)]);
}

export const checkPattern = (path: string) => checkFile(path, readPatternFile, problemsOf);

import {checkCalendar, checkContent} from '../catalogue/checks/catalogue';
import {checkPattern} from '../catalogue/checks/pattern';
import {CONTENT} from '../catalogue/folders';
import {patternItem} from '../catalogue/patternItem';

function checkNamed(path: string) {
  const {file, problems} = checkPattern(path);
  if (file && problems.length === 0) {
    const {id, minutes, finishedSize} = patternItem(file).body;
    console.log(`${id}: ${minutes} min. ${finishedSize}.`);
  }
  return problems;
}

function checkEverything() {
  const {files, seasons, problems} = checkContent(CONTENT);
  console.log(`${files.length} patterns read.`);
  return seasons ? [...problems, ...checkCalendar(CONTENT, files, seasons)] : problems;
}

export function check(paths: string[]) {
  const problems = paths.length > 0 ? paths.flatMap(checkNamed) : checkEverything();
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}

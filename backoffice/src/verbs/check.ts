import {basename, resolve} from 'node:path';
import {checkCalendar, checkContent} from '../catalogue/checks/catalogue';
import {checkPattern} from '../catalogue/checks/pattern';
import {CONTENT} from '../catalogue/folders';
import {patternItem} from '../catalogue/patternItem';
import {readTechniques} from '../videos/techniques';
import {checkTutorial, checkTutorials} from '../videos/tutorials';

function checkNamed(path: string) {
  if (basename(resolve(path, '../..')) === 'tutorials') return checkTutorial(path).problems;
  const {file, problems} = checkPattern(path);
  if (file && problems.length === 0) {
    const {id, minutes, finishedSize} = patternItem(file).body;
    console.log(`${id}: ${minutes} min. ${finishedSize}.`);
  }
  return problems;
}

function checkEverything() {
  const {files, seasons, problems} = checkContent(CONTENT);
  const tutorials = checkTutorials(CONTENT, readTechniques(CONTENT).library);
  problems.push(...tutorials.problems);
  console.log(`${files.length} patterns and ${tutorials.files.length} tutorials read.`);
  return seasons ? [...problems, ...checkCalendar(CONTENT, files, seasons)] : problems;
}

export function check(paths: string[]) {
  const problems = paths.length > 0 ? paths.flatMap(checkNamed) : checkEverything();
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}

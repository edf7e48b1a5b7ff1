import {basename, resolve} from 'node:path';
import {checkCalendar, checkContent} from '../catalogue/checks/catalogue';
import {checkPattern} from '../catalogue/checks/pattern';
import {CONTENT} from '../catalogue/folders';
import {patternItem} from '../catalogue/patternItem';
import {checkCourses, checkLesson} from '../courses/check';
import {readTechniques} from '../videos/techniques';
import {checkTutorial, checkTutorials} from '../videos/tutorials';

function checkNamed(path: string) {
  const shelf = basename(resolve(path, '../..'));
  if (shelf === 'tutorials') return checkTutorial(path).problems;
  if (shelf === 'courses') return checkLesson(path).problems;
  const {file, problems} = checkPattern(path);
  if (file && problems.length === 0) {
    const {id, minutes, finishedSize} = patternItem(file).body;
    console.log(`${id}: ${minutes} min. ${finishedSize}.`);
  }
  return problems;
}

function checkEverything() {
  const {files, seasons, problems} = checkContent(CONTENT);
  const {library} = readTechniques(CONTENT);
  const tutorials = checkTutorials(CONTENT, library);
  const teaching = checkCourses(CONTENT, files, library);
  problems.push(...tutorials.problems, ...teaching.problems);
  console.log(
    `${files.length} patterns, ${tutorials.files.length} tutorials and ${teaching.courses.length} courses read.`,
  );
  return seasons ? [...problems, ...checkCalendar(CONTENT, files, seasons)] : problems;
}

export function check(paths: string[]) {
  const problems = paths.length > 0 ? paths.flatMap(checkNamed) : checkEverything();
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}

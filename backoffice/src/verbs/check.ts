import {buildCatalogue} from '../catalogue/build';
import {checkCalendar} from '../catalogue/checks/calendar';
import {checkPattern} from '../catalogue/checks/pattern';
import {CONTENT, shelfOf} from '../catalogue/folders';
import {patternItem} from '../catalogue/patternItem';
import {checkLesson} from '../courses/check';
import {checkTutorial} from '../videos/tutorials';

function checkNamed(path: string) {
  const shelf = shelfOf(path);
  if (shelf === 'tutorials') return checkTutorial(path).problems;
  if (shelf === 'courses') return checkLesson(path).problems;
  const {file, problems} = checkPattern(path);
  if (file && problems.length === 0) {
    const {id, minutes, finishedSize} = patternItem(file).body;
    console.log(`${id}: ${minutes} min. ${finishedSize}.`);
  }
  return problems;
}

async function checkEverything() {
  const {items} = await buildCatalogue(CONTENT);
  const count = (wanted: string) => items.filter(({kind}) => kind === wanted).length;
  console.log(
    `${count('patterns')} patterns, ${count('videos')} videos and ${count('courses')} courses read.`,
  );
  return [...checkCalendar(CONTENT, items)];
}

export async function check(paths: string[]) {
  const problems = paths.length > 0 ? paths.flatMap(checkNamed) : await checkEverything();
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}

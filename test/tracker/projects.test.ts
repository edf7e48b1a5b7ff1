import {PROJECT_LIMITS, RECORD_KINDS, reminderSchema} from '@loopling/contract';
import {createGuide} from '@loopling/craft';
import {openStorage} from '@storage/openStorage';
import * as projects from '@storage/projects';
import {expect, test, vi} from 'vitest';
import {makerWith} from '../support/projects';
import {MOUSE, patternFrom} from '../support/samplePatterns';

const REMINDER = {
  id: 'cable',
  message: 'Cable',
  colour: '#4a9ad9',
  every: 6,
  from: 6,
  until: null,
  times: null,
  piece: null,
};

function maker(pattern?, fields?) {
  const {id, store, services} = makerWith(pattern, fields);
  const enter = (kind, times = 1) => {
    for (let done = 0; done < times; done++)
      projects.count(store, id, createGuide(store.get('projectSteps', id)), {kind});
  };
  return {id, store, services, enter, project: () => store.get('project', id)};
}

test('a tap is one write, and is there if the device dies straight after it', () => {
  const {id, services, enter} = maker(patternFrom(MOUSE));
  const writes = vi.spyOn(services.keyValues, 'set');
  enter('row');
  expect(writes).toHaveBeenCalledTimes(1);
  expect(openStorage(services).storeOf(null).get('project', id).row).toBe(1);
});

test('minus and undo at the very start write nothing, nor does a finished project', () => {
  const {id, store, services, enter} = maker();
  const writes = vi.spyOn(services.keyValues, 'set');
  for (const kind of ['rowBack', 'stitchBack', 'repeatBack', 'undo', 'reset']) enter(kind);
  expect(writes).not.toHaveBeenCalled();
  projects.finishProject(store, id);
  enter('row');
  expect(writes).toHaveBeenCalledTimes(1);
});

test('an automatic pause and the timer leave the stamp alone; the next count carries the time', () => {
  const {id, store, enter, project} = maker();
  const {updatedAt} = project();
  projects.addTimeQuietly(store, id, 90);
  projects.pauseQuietly(store, id);
  expect(project()).toMatchObject({state: 'paused', updatedAt});
  projects.resumeQuietly(store, id);
  expect(project()).toMatchObject({state: 'active', updatedAt});
  enter('row');
  expect(store.replica.entries.get({kind: 'project', id}).record).toMatchObject({
    row: 1,
    secondsWorked: 90,
  });
});

test('a project has its own steps, in the chosen size', () => {
  const {store} = maker();
  const pattern = patternFrom([
    '# Cowl',
    'Sizes: S (M, L)',
    'Cast on 80 (88, 96) sts.',
    'Round 1: knit.',
    'Round 2: purl.',
  ]);
  projects.startProject(store, {id: 'cowl', pattern, size: 2});
  expect(store.get('projectSteps', 'cowl').steps[0].text).toContain('Cast on 96 sts.');
});

test('counters made one after another all survive, under their own names', () => {
  const {store} = maker();
  for (const id of ['b', 'c']) projects.startPlainCounter(store, {id, name: 'Counter'});
  expect(
    store
      .list('project')
      .map(({name}) => name)
      .sort(),
  ).toEqual(['Counter', 'Counter 2', 'Counter 3']);
});

test('a duplicate keeps counts and reminders, and clears time and history', () => {
  const {id, store, enter} = maker(patternFrom(MOUSE), {secondsWorked: 500});
  enter('row', 3);
  projects.saveReminder(store, id, REMINDER);
  const copy = projects.duplicateProject(store, id, 'copy');
  expect([copy.name, copy.row, copy.secondsWorked, copy.history]).toEqual([
    'Pocket Mouse 2',
    3,
    undefined,
    undefined,
  ]);
  expect(store.get('projectReminders', 'copy').reminders).toEqual([REMINDER]);
});

test.each(['🧶', '👩🏽‍🎨', 'e\u0301', '🇬🇧'])('numbering a name at the limit splits no %s', letter => {
  const name = letter.repeat(10).padStart(PROJECT_LIMITS.name, 'a');
  const {id, store} = maker(undefined, {name});
  expect(projects.duplicateProject(store, id, 'copy').name.replaceAll(letter, '')).toMatch(
    /^a+ 2$/,
  );
});

test('deleting a project leaves nothing of it', () => {
  const {id, store} = maker(patternFrom(MOUSE));
  projects.saveReminder(store, id, REMINDER);
  projects.saveExtraCounter(store, id, {id: 'balls', name: 'Balls', value: 2});
  projects.deleteProject(store, id);
  expect(RECORD_KINDS.filter(kind => store.get(kind, id))).toEqual([]);
});

test('edits on another screen and counts overwrite nothing of each other', () => {
  const {id, store, enter, project} = maker();
  enter('row', 2);
  projects.saveDetails(store, id, {name: 'Blanket', yarn: 'Aran'}, store.get('projectDetails', id));
  enter('row');
  projects.pauseQuietly(store, id);
  expect(project()).toMatchObject({name: 'Blanket', row: 3});
  expect(store.get('projectDetails', id).yarn).toBe('Aran');
});

test('setting and clearing a target keeps the rows worked', () => {
  const {id, store, enter, project} = maker();
  enter('row', 10);
  projects.setTargets(store, id, 0, {targetRows: 4, repeats: 5, targetStitches: null});
  expect(project()).toMatchObject({row: 2, repeat: 2, progress: 0.5});
  projects.setTargets(store, id, 0, {targetRows: 10, repeats: null, targetStitches: null});
  expect(project()).toMatchObject({row: 10, progress: 1});
  projects.setTargets(store, id, 0, {targetRows: 40, repeats: null, targetStitches: null});
  expect(project()).toMatchObject({row: 10, progress: 0.25});
  projects.setTargets(store, id, 0, {targetRows: null, repeats: null, targetStitches: null});
  expect([project().row, project().progress]).toEqual([10, undefined]);
});

test('a colour with eight digits is kept', () => {
  expect(reminderSchema.parse({...REMINDER, colour: '#4A9AD9FF'}).colour).toBe('#4A9AD9FF');
});

test('an update comes in the terms that the project was started in', () => {
  const {store} = maker();
  const pattern = store.save('pattern', patternFrom(MOUSE));
  projects.startProject(store, {id: 'uk', pattern, terms: 'uk'});
  const offered = change =>
    projects.newerSteps(
      store.get('projectSteps', 'uk'),
      store.update('pattern', pattern.id, change),
    );
  expect(offered({title: 'Field Mouse'})).toBeNull();
  const steps = [{...pattern.steps[0], text: 'Rnd 1: 8 sc in a magic ring (8)'}];
  expect(offered({steps})).toMatchObject({
    terms: 'uk',
    steps: [{text: 'Rnd 1: 8 dc in a magic ring (8)'}],
  });
});

test('a pattern whose terms are put right offers the same words with their new meaning', () => {
  const pattern = patternFrom(MOUSE);
  const {id, store} = maker(pattern);
  const own = store.get('projectSteps', id);
  const corrected = store.update('pattern', pattern.id, {terms: 'uk'});
  expect(projects.newerSteps(own, corrected)).toMatchObject({terms: 'uk', steps: own.steps});
});

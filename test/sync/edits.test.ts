import {saveEdited} from '@storage/patterns';
import * as projects from '@storage/projects';
import {describe, expect, it} from 'vitest';
import {MOUSE, patternFrom} from '../support/samplePatterns';
import {setUpHousehold} from './household';
import {syncInTurn} from './phone';

const {phoneAndTablet, wait} = setUpHousehold();

/** Each edit is made a minute after the one before. */
function inOrder(...edits) {
  for (const edit of edits) {
    wait(60_000);
    edit();
  }
}

const details = ({store}) => store.get('projectDetails', 'scarf');
const write = (device, edit) => () =>
  projects.saveDetails(device.store, 'scarf', edit, details(device));

const SCHEDULE = {colour: '#4a9ad9', every: 2, from: 2, until: null, times: null, piece: null};
const remind = (device, id) => () =>
  projects.saveReminder(device.store, 'scarf', {...SCHEDULE, id, message: id});
const addCounter = (device, id) => () =>
  projects.saveExtraCounter(device.store, 'scarf', {id, name: id, value: 0});

const mouse = ({store}) => store.get('pattern', 'mouse');
const annotate = (device, notes) => () =>
  saveEdited(device.store, mouse(device), {...mouse(device), notes});
const patterns = ({store}) =>
  Object.fromEntries(store.list('pattern').map(({title, notes}) => [title, notes]));

async function bothWithPattern() {
  const {phone, tablet} = await phoneAndTablet();
  phone.store.save('pattern', {...patternFrom(MOUSE), id: 'mouse'});
  await syncInTurn(phone, tablet);
  return {phone, tablet};
}

describe.each(['earlier', 'later'])('edits on two devices, the %s one sent first', first => {
  const meet = (phone, tablet) =>
    first === 'earlier'
      ? syncInTurn(phone, tablet, phone, tablet)
      : syncInTurn(tablet, phone, tablet, phone);

  it('keep both notes, and each other field as it was last edited', async () => {
    const {phone, tablet} = await phoneAndTablet();
    inOrder(write(phone, {yarn: 'DK', tool: '4 mm', notes: 'For winter'}));
    await syncInTurn(phone, tablet);
    inOrder(
      write(phone, {yarn: 'Aran', notes: 'For winter\nBuy a third ball'}),
      write(tablet, {tool: '', notes: 'For winter\nAdd a fringe'}),
    );
    await meet(phone, tablet);
    const merged = {yarn: 'Aran', tool: '', notes: 'For winter\nAdd a fringe\nBuy a third ball'};
    expect([details(phone), details(tablet)]).toMatchObject([merged, merged]);

    inOrder(write(phone, {notes: 'Add a fringe'}));
    await meet(phone, tablet);
    expect(details(tablet).notes).toBe('Add a fringe');
  });

  it('keep the reminders that each added, and none that either removed', async () => {
    const {phone, tablet} = await phoneAndTablet();
    inOrder(remind(phone, 'old'));
    await syncInTurn(phone, tablet);
    inOrder(
      () => projects.removeReminder(phone.store, 'scarf', 'old'),
      remind(phone, 'cable'),
      remind(tablet, 'stripe'),
    );
    await meet(phone, tablet);
    for (const {store} of [phone, tablet]) {
      const {reminders} = store.get('projectReminders', 'scarf');
      expect(reminders.map(({id}) => id)).toEqual(['stripe', 'cable']);
    }
  });

  it('keep every extra counter and its count, even past the limit', async () => {
    const {phone, tablet} = await phoneAndTablet();
    inOrder(...[...'abcdefg'].map(id => addCounter(phone, id)));
    await syncInTurn(phone, tablet);
    inOrder(
      () => projects.stepExtraCounter(phone.store, 'scarf', 'a', 1),
      addCounter(phone, 'h'),
      addCounter(tablet, 'i'),
    );
    await meet(phone, tablet);
    for (const {store} of [phone, tablet]) {
      const {counters} = store.get('projectCounters', 'scarf');
      expect([counters.length, counters[0].value]).toEqual([9, 1]);
    }
  });

  it('keep the pattern that lost as one copy, which stays deleted', async () => {
    const {phone, tablet} = await bothWithPattern();
    inOrder(annotate(phone, 'Grey yarn'), annotate(tablet, 'Longer tail'));
    await meet(phone, tablet);
    const both = {'Pocket Mouse': 'Longer tail', 'Pocket Mouse (2)': 'Grey yarn'};
    expect([patterns(phone), patterns(tablet)]).toEqual([both, both]);
    expect(phone.store.list('pattern')).toHaveLength(2);

    phone.store.remove('pattern', phone.store.list('pattern').find(({id}) => id !== 'mouse').id);
    await meet(phone, tablet);
    expect(tablet.store.list('pattern')).toHaveLength(1);
  });
});

it('makes no copy of a pattern that two devices edit in turn', async () => {
  const {phone, tablet} = await bothWithPattern();
  for (const [at, device] of [phone, tablet, phone].entries()) {
    inOrder(annotate(device, `Edit ${at}`));
    await syncInTurn(device, phone, tablet);
  }
  expect(patterns(tablet)).toEqual({'Pocket Mouse': 'Edit 2'});
});

it('loses nothing that arrives while a form is open', async () => {
  const {phone, tablet} = await bothWithPattern();
  const opened = {pattern: mouse(phone), details: details(phone)};
  inOrder(annotate(tablet, 'Longer tail'), write(tablet, {notes: 'Add a fringe'}));
  await syncInTurn(tablet, phone);
  inOrder(
    () => saveEdited(phone.store, opened.pattern, {...opened.pattern, notes: 'Grey yarn'}),
    () => projects.saveDetails(phone.store, 'scarf', {notes: 'For winter'}, opened.details),
  );
  await syncInTurn(phone, tablet);
  expect(patterns(tablet)).toEqual({
    'Pocket Mouse': 'Grey yarn',
    'Pocket Mouse (2)': 'Longer tail',
  });
  expect(details(tablet).notes).toBe('For winter\nAdd a fringe');
});

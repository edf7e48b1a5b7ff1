import {checkBackupSize, planRestore, restore, writeBackup} from '@services/backup';
import {failureCode} from '@services/failures';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {Phone} from './phone';
import {addProject, removeProject, rowOf, tap} from './records';

const bytesOf = text => new TextEncoder().encode(text);
const backupOf = ({store}) => bytesOf(writeBackup(store).content);
const restoreInto = ({store}, file, bringBackDeleted = false) =>
  restore(store, planRestore(store, file), {bringBackDeleted});

function codeOf(action) {
  try {
    action();
  } catch (error) {
    return failureCode(error);
  }
}

describe('a backup', () => {
  it('always imports again, record for record', () => {
    const name = fc.string({unit: 'binary', minLength: 1, maxLength: 100});
    const projects = fc.array(fc.record({name, row: fc.nat(9_999)}), {maxLength: 5});
    fc.assert(
      fc.property(projects, all => {
        const [old, fresh] = [new Phone(), new Phone()];
        all.forEach((fields, index) => addProject(old.store, `p${index}`, fields));
        restoreInto(fresh, backupOf(old));
        fresh.restart();
        expect(fresh.store.list('project')).toEqual(old.store.list('project'));
        expect(fresh.store.list('projectSteps')).toEqual(old.store.list('projectSteps'));
      }),
    );
  });

  it('is summarised first, and merged without losing anything newer', () => {
    const [source, target] = [new Phone(), new Phone()];
    for (const id of ['same', 'ahead', 'behind', 'gone']) addProject(source.store, id);
    restoreInto(target, backupOf(source));
    addProject(source.store, 'new');
    tap(source.store, 'ahead', 2);
    tap(target.store, 'behind', 3);
    removeProject(target.store, 'gone');

    const before = new Map(target.values);
    const plan = planRestore(target.store, backupOf(source));
    expect(plan.summary).toEqual({added: 1, newer: 1, upToDate: 2, deleted: 1, unreadable: 0});
    expect(target.values).toEqual(before);

    restore(target.store, plan, {bringBackDeleted: false});
    const rows = ['new', 'ahead', 'behind', 'gone'].map(id => rowOf(target.store, id));
    expect(rows).toEqual([0, 2, 3, undefined]);
  });

  it('brings a deleted project back, with its steps, when asked to', () => {
    const phone = new Phone();
    addProject(phone.store, 'scarf', {row: 7});
    const file = backupOf(phone);
    removeProject(phone.store, 'scarf');
    restoreInto(phone, file, true);
    expect(rowOf(phone.store, 'scarf')).toBe(7);
    expect(phone.store.get('projectSteps', 'scarf')).toBeDefined();
  });

  it('gives up its good records when one is damaged, or an editor has added a BOM', () => {
    const phone = new Phone();
    addProject(phone.store, 'scarf');
    const backup = JSON.parse(writeBackup(phone.store).content);
    backup.records.push({kind: 'project', id: 'hat'});
    const {summary} = planRestore(new Phone().store, bytesOf(`\uFEFF${JSON.stringify(backup)}`));
    expect(summary).toMatchObject({added: 1, unreadable: 1});
  });

  it.each([
    ['', 'backup_invalid'],
    ['%PDF-1.7', 'backup_invalid'],
    ['{"app":"other","version":1,"records":[]}', 'backup_invalid'],
    ['{"app":"loopling","version":2}', 'backup_too_new'],
  ])('is not %j', (text, code) => {
    expect(codeOf(() => planRestore(new Phone().store, bytesOf(text)))).toBe(code);
  });

  it('is not a gigabyte long', () => {
    expect(codeOf(() => checkBackupSize(1024 ** 3))).toBe('backup_invalid');
  });
});

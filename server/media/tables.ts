import {index, integer, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {users} from '../account/tables';
import {instant} from '../database/time';

/** A row is made before its file and removed after it, so that no file is ever unaccounted for. */
export const media = pgTable(
  'media',
  {
    /** The file's name on disk. */
    file: uuid().primaryKey(),
    /** Null while the file is being written, and once its owner is gone. */
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    key: text().notNull(),
    contentType: text().notNull().default(''),
    bytes: integer().notNull().default(0),
    /** After this it stays only while a record or a conversion of its owner's names it. */
    keepUntil: instant().notNull(),
  },
  table => [
    uniqueIndex('media_key').on(table.userId, table.key),
    index('media_expiry').on(table.keepUntil),
  ],
);

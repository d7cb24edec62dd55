import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HotlistChange, HotlistRow } from '@/lib/api/generated';

export const hotlists = sqliteTable('hotlists', {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  kind: text().$type<HotlistRow['kind']>().notNull(),
  name: text().notNull(),
  memberIds: text({ mode: 'json' }).$type<HotlistRow['memberIds']>().notNull(),
});

/** Operations that the server has not confirmed, in order. Reads replay them over `hotlists`. */
export const hotlistChanges = sqliteTable('hotlist_changes', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  hotlistId: text().notNull(),
  operation: text().$type<HotlistChange['operation']>().notNull(),
  kind: text().$type<HotlistChange['kind']>(),
  name: text(),
  memberId: text(),
});

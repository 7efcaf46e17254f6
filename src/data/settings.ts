import { nextUpdatedAt, type StoredRecord } from '@/domain/record';
import { settingsSchema, type Settings } from '@/domain/settings';
import type { Instant } from '@/domain/time';
import type { Sql } from './sql';
import { defineTable } from './table';

/** One setting, under its name. */
export interface SettingRecord extends StoredRecord {
  json: string;
}

export const settingsTable = defineTable<SettingRecord>({
  name: 'settings',
  columns: ['id', 'json', 'updatedAt'],
});

export async function readSettings(sql: Sql): Promise<Settings> {
  const changed = await settingsTable.select(sql, '');
  return settingsSchema.parse(
    Object.fromEntries(changed.map(({ id, json }) => [id, JSON.parse(json)])),
  );
}

export async function saveSettings(
  sql: Sql,
  changes: Partial<Settings>,
  now: Instant,
): Promise<void> {
  const stored = await settingsTable.findByIds(sql, Object.keys(changes));
  const records = Object.entries(changes).flatMap(([id, value]) => {
    const json = JSON.stringify(value);
    const previous = stored.find((record) => record.id === id);
    if (previous?.json === json) return [];
    return [{ id, json, updatedAt: nextUpdatedAt(previous?.updatedAt ?? 0, now) }];
  });
  await settingsTable.save(sql, records);
}

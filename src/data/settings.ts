import { nextUpdatedAt } from '@/domain/record/record';
import {
  SYNCED_SETTINGS,
  toSettings,
  type SettingName,
  type SettingRecord,
  type Settings,
} from '@/domain/settings/settings';
import type { Instant } from '@/domain/time/time';
import type { Sql } from './sql';
import { defineSyncedTable } from './syncedTable';

export const settingsTable = defineSyncedTable<SettingRecord>({
  name: 'settings',
  columns: ['id', 'value', 'updatedAt'],
  jsonColumns: ['value'],
  syncsIf: `id IN (${SYNCED_SETTINGS.map((name) => `'${name}'`).join()})`,
});

export async function readSettings(sql: Sql): Promise<Settings> {
  return toSettings(await settingsTable.select(sql, ''));
}

export async function saveSettings(
  sql: Sql,
  changes: Partial<Settings>,
  now: Instant,
): Promise<void> {
  const stored = await settingsTable.findByIds(sql, Object.keys(changes));
  const records = Object.entries(changes).flatMap(([id, value]) => {
    const previous = stored.find((record) => record.id === id);
    if (previous?.value === value) return [];
    return [{ id, value, updatedAt: nextUpdatedAt(previous?.updatedAt ?? 0, now) }];
  });
  await settingsTable.save(sql, records);
}

export async function updateSetting<Name extends SettingName>(
  sql: Sql,
  name: Name,
  rule: (value: Settings[Name]) => Settings[Name],
  now: Instant,
): Promise<void> {
  const before = (await readSettings(sql))[name];
  const after = rule(before);
  if (after !== before) await saveSettings(sql, { [name]: after }, now);
}

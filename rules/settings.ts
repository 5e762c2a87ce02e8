import type { SettingRecord, Settings } from '@/types/account';

import { isLaterStamp } from './stamps';

export const DEFAULT_SETTINGS: Settings = {
  soundOn: true,
  hapticsOn: true,
  calmCelebrations: false,
  focusModeEnabled: false,
  celebratedLevel: 1,
};

/** Last write wins per setting. */
export function mergeSettingRecords(
  current: SettingRecord[],
  incoming: SettingRecord[],
): SettingRecord[] {
  const recordsByName = new Map(current.map((record) => [record.name, record]));
  for (const record of incoming) {
    const existing = recordsByName.get(record.name);
    if (!existing || isLaterStamp(record.stamp, existing.stamp)) {
      recordsByName.set(record.name, record);
    }
  }
  return [...recordsByName.values()];
}

export function buildSettings(records: SettingRecord[]): Settings {
  const values = Object.fromEntries(records.map(({ name, value }) => [name, value]));
  return { ...DEFAULT_SETTINGS, ...values };
}

import axios from 'axios';
import { subHours } from 'date-fns/subHours';

import { listRecords } from '@/rules/records';
import type { Account } from '@/types/account';
import { MAX_SESSIONS_PER_SYNC } from '@/types/limits';
import type { PhotoKind } from '@/types/records';

import { createSampleRecords, type SampleSession } from './sampleRecords';

const SAMPLE_TAGS = ['Kitchen', 'Table', 'Sink'];
const HOURS_BETWEEN_SAMPLES = 61;

/** Completed sessions that reach back in time from now. */
export function createSampleHistory(count: number): SampleSession[] {
  return Array.from({ length: count }, (_, index) => ({
    createdAt: subHours(Date.now(), (index + 1) * HOURS_BETWEEN_SAMPLES).getTime(),
    tags: [SAMPLE_TAGS[index % SAMPLE_TAGS.length] as string],
    isCompleted: true,
  }));
}

type UploadTarget = {
  apiUrl: string;
  token: string | null;
  /** JPEG bytes for every session. Without them only the records are uploaded. */
  photos?: Record<PhotoKind, ArrayBuffer | Uint8Array>;
  createUuid: () => string;
};

/** Adds sessions to an account through the public API, as another device would. */
export async function uploadSamples(
  samples: SampleSession[],
  { apiUrl, token, photos, createUuid }: UploadTarget,
) {
  const client = axios.create({
    baseURL: `${apiUrl}/v1`,
    headers: { Authorization: `Bearer ${token}` },
  });
  const { epoch } = (await client.get<Account>('/account')).data;

  for (let offset = 0; offset < samples.length; offset += MAX_SESSIONS_PER_SYNC) {
    const sessions = samples
      .slice(offset, offset + MAX_SESSIONS_PER_SYNC)
      .map((sample) => ({ id: createUuid(), records: createSampleRecords(sample, createUuid) }));
    await client.post('/sync', { deviceId: 'sample', epoch, cursor: 0, sessions, settings: [] });
    if (!photos) continue;

    const uploads = sessions.flatMap(({ id, records }) =>
      listRecords(records, 'photo').map(({ photoId, kind }) =>
        client.put(`/sessions/${id}/photos/${photoId}`, photos[kind], {
          headers: { 'Content-Type': 'image/jpeg' },
        }),
      ),
    );
    await Promise.all(uploads);
  }
}

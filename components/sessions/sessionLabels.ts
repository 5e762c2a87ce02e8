import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

import type { SessionSummary } from '@/types/session';

export function formatStepCount(stepCount: number): string {
  return stepCount === 1 ? '1 step' : `${stepCount} steps`;
}

export function formatFullDate(time: number): string {
  return format(time, 'MMM d, yyyy');
}

function formatDay(time: number): string {
  return isToday(time) ? 'Today' : format(time, 'MMM d');
}

export function formatShortDate(time: number): string {
  return isThisYear(time) ? formatDay(time) : formatFullDate(time);
}

export function formatSessionTitle({ tags }: Pick<SessionSummary, 'tags'>): string {
  return tags.length > 0 ? tags.join(', ') : 'One spot';
}

function describeProgress({ status, doneCount }: SessionSummary): string | null {
  switch (status) {
    case 'completed':
      return formatStepCount(doneCount);
    case 'active':
      return doneCount > 0 ? `${doneCount} done` : 'List ready';
    case 'pending_plan':
    case 'planning':
      return 'List on its way';
    case 'failed':
      return 'Photo saved';
    // A paused session carries no label and no count.
    case 'paused':
      return null;
  }
}

export function formatSessionDetail(session: SessionSummary): string {
  return [formatDay(session.createdAt), describeProgress(session)].filter(Boolean).join(' · ');
}

import type { Account } from '@/types/account';

export const DEVICE_KEY = 'smidge:device';

export function getUserPrefix(userId: string): string {
  return `smidge:${userId}:`;
}

export function getAccountKey(userId: string): string {
  return `${getUserPrefix(userId)}account`;
}

/** The epoch is part of every data key, so deleted data cannot be read into a later epoch. */
export function getEpochPrefix({ id, epoch }: Account): string {
  return `${getUserPrefix(id)}${epoch}:`;
}

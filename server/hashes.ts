import { createHash, createHmac } from 'node:crypto';

export function computeHash(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** For low-entropy values, whose plain hash could be reversed by enumeration. */
export function computeKeyedHash(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex');
}

import { SIGN_IN_CODE_LENGTH } from '@/types/limits';

const MAX_EMAIL_LENGTH = 254;
// Excludes every character that could add a recipient or a header to a message.
const EMAIL_PATTERN = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
// Zero-width and direction marks that come along with pasted text.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

export function normalizeEmail(email: string): string {
  return normalizePastedText(email).toLowerCase();
}

export function isValidEmail(email: string): boolean {
  const normalized = normalizeEmail(email);
  return normalized.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalized);
}

export function normalizeCode(code: string): string {
  return normalizePastedText(code).replace(/[\s.-]/g, '');
}

export function isValidCode(code: string): boolean {
  return CODE_PATTERN.test(normalizeCode(code));
}

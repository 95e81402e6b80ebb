import { hash, verify } from '@node-rs/argon2';

export interface PasswordCost {
  memoryCost: number;
  timeCost: number;
}

/** Argon2id with 19 MiB and two passes. */
export const STRONG_PASSWORD_COST: PasswordCost = { memoryCost: 19_456, timeCost: 2 };

/** For accounts that live only in a test's memory. */
export const TRIVIAL_PASSWORD_COST: PasswordCost = { memoryCost: 8, timeCost: 1 };

// Keyboards differ in how they compose accented letters.
const composed = (password: string) => password.normalize('NFC');

export function hashPassword(password: string, cost: PasswordCost): Promise<string> {
  return hash(composed(password), cost);
}

/** Takes as long without a hash as with one, so that timing doesn't tell which accounts exist. */
export async function passwordMatches(password: string, stored: string | null | undefined, cost: PasswordCost) {
  if (stored) return verify(stored, composed(password));
  await hashPassword(password, cost);
  return false;
}

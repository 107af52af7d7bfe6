import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

// The server decides whether an address is deliverable; this only catches typing slips.
const emailSchema = z
  .string()
  .max(254)
  .regex(/^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/);

/** Returns the address in `input` as typed or pasted, or null when there is none. */
export function parseEmail(input: string): string | null {
  const address = (/<([^<>]*)>/.exec(input)?.[1] ?? input)
    .trim()
    .toLowerCase()
    .replace(/^mailto:|\.$/g, '');
  return emailSchema.safeParse(address).data ?? null;
}

/** Keeps the digits of a typed or pasted code. */
export function normalizeSignInCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, SIGN_IN_CODE_LENGTH);
}

import type { UserContact } from '@/generated';

export const CODE_LENGTH = 6;

/** Formats +79123456789 as "+7 912 345-67-89". Any other identifier is returned as it is. */
export function formatIdentifier(identifier: string): string {
  return identifier.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}

export function formatPrimaryIdentifier({ phone, email }: UserContact): string {
  return formatIdentifier(phone ?? email ?? '');
}

/** Returns the user's name or, for an invitation, the invited phone number or e-mail address. */
export function getContactName(user: UserContact): string {
  return user.displayName || formatPrimaryIdentifier(user);
}

/** Takes the code out of typed or pasted text, such as "Код: 012 345". */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

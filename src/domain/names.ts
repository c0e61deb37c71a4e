const LEGAL_FORM_PREFIX = /^(ООО|ИП|АО|ПАО)\s/;

export function getInitials(name: string): string {
  const words = name.replace(LEGAL_FORM_PREFIX, '').match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? '';
}

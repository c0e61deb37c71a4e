import type { Role } from '@/generated';
import type { Tone } from '@/ui/theme';

export const ROLE_TONES: Record<Role, Tone> = {
  owner: 'neutral',
  employee: 'neutral',
  manager: 'violet',
  primary: 'success',
  payroll: 'info',
  tax: 'warning',
};

import type { Role, UserSummary } from '@/generated';
import { Avatar } from '@/ui/Avatar';

import { ROLE_TONES } from './roleTones';

export function UserAvatar({ user, role, size }: { user: UserSummary; role?: Role | null; size?: number }) {
  return <Avatar name={user.displayName} tone={role ? ROLE_TONES[role] : undefined} size={size} />;
}

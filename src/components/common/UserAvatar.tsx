import type { Role, UserSummary } from '@/generated';
import { useAuthenticatedUri } from '@/state/files';
import { Avatar } from '@/ui/Avatar';
import type { Tone } from '@/ui/theme';

import { ROLE_TONES } from './roleTones';

interface UserAvatarProps {
  user: UserSummary;
  role?: Role | null;
  /** Applies without a `role`. By default the name selects one. */
  tone?: Tone;
  size?: number;
}

export function UserAvatar({ user, role, tone, size }: UserAvatarProps) {
  const photoUri = useAuthenticatedUri(user.photoMediaId && `/users/${user.id}/photos/${user.photoMediaId}`);
  return <Avatar name={user.displayName} photoUri={photoUri} tone={role ? ROLE_TONES[role] : tone} size={size} />;
}

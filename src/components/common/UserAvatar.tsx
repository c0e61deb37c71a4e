import type { Role, UserSummary } from '@/generated';
import { useAuthenticatedUri } from '@/state/files';
import { Avatar } from '@/ui/Avatar';

import { ROLE_TONES } from './roleTones';

export function UserAvatar({ user, role, size }: { user: UserSummary; role?: Role | null; size?: number }) {
  const photoUri = useAuthenticatedUri(user.photoMediaId && `/users/${user.id}/photos/${user.photoMediaId}`);
  return <Avatar name={user.displayName} photoUri={photoUri} tone={role ? ROLE_TONES[role] : undefined} size={size} />;
}

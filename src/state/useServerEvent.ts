import { useEffect, useEffectEvent } from 'react';

import type { SocketEvents } from '@/net/ServerSocket';

import { useSession } from './session';

export function useServerEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: SocketEvents[Name]) => unknown,
): void {
  const { socket } = useSession();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => socket.subscribe(name, (payload) => void handleEvent(payload)), [socket, name]);
}

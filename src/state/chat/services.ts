import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { type Adapters, useAdapters } from '@/adapters';
import { type Thread, trimThread } from '@/domain/chat/thread';
import { getMessageContext, listMessages } from '@/generated';
import { uploadMediaFile } from '@/net/fileTransfer';
import { getData } from '@/net/http';

import { buildCompanyKey } from '../companies';
import { type Session, useSession } from '../session';
import { Drafts } from './Drafts';
import { Outbox } from './Outbox';
import { ThreadSync, type ThreadSyncDependencies } from './ThreadSync';

interface ChatServices {
  drafts: Drafts;
  outbox: Outbox;
  threadSync: ThreadSync;
}

const servicesBySession = new WeakMap<Session, ChatServices>();

export const buildThreadKey = (companyId: string) => [...buildCompanyKey(companyId), 'thread'] as const;

/** Lists the ids of the companies whose thread a mounted screen shows. */
export function listOpenThreadIds(queryClient: QueryClient): string[] {
  const activeQueries = queryClient.getQueryCache().findAll({ type: 'active' });
  return activeQueries.flatMap(({ queryKey: [, companyId, name] }) => (name === 'thread' ? String(companyId) : []));
}

export function useChatServices(): ChatServices {
  return getChatServices(useSession(), useAdapters());
}

function getChatServices(session: Session, adapters: Adapters): ChatServices {
  const services = servicesBySession.get(session) ?? createChatServices(session, adapters);
  servicesBySession.set(session, services);
  return services;
}

function createChatServices(
  { user, storage, userFiles, socket, queryClient }: Session,
  { fileStore }: Adapters,
): ChatServices {
  const threadSync: ThreadSync = new ThreadSync({
    cache: createThreadCache(queryClient),
    http: {
      listMessages: (companyId, query) => getData(listMessages({ path: { company_id: companyId }, query })),
      getMessageContext: (messageId) => getData(getMessageContext({ path: { message_id: messageId } })),
    },
    socket,
    onMessages: (messages) => outbox.confirmMessages(messages.filter(({ authorId }) => authorId === user.id)),
    getTime: Date.now,
  });
  const outbox = new Outbox({
    storage,
    files: userFiles,
    socket,
    uploadFile: (companyId, file, options) => uploadMediaFile(fileStore, companyId, file, options),
    onSent: (message) => threadSync.receiveMessage(message),
    createId: randomUUID,
    getTime: Date.now,
    getRandom: Math.random,
  });
  return { drafts: new Drafts(storage), outbox, threadSync };
}

/** Threads live in the query cache, which stores them on the device. Only an open chat keeps its whole history. */
function createThreadCache(queryClient: QueryClient): ThreadSyncDependencies['cache'] {
  return {
    readThread: (companyId) => queryClient.getQueryData<Thread>(buildThreadKey(companyId)),
    writeThread: (companyId, thread) => {
      const queryKey = buildThreadKey(companyId);
      const isOpen = queryClient.getQueryCache().find({ queryKey })?.isActive();
      queryClient.setQueryData(queryKey, isOpen ? thread : trimThread(thread));
    },
  };
}

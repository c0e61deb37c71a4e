/** Android can end the app while a system picker is open. The files of that pick then return at the next start. */
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { useAdapters } from '@/adapters';
import type { FilePicker, PickedFile } from '@/adapters/FilePicker';
import type { FileSource } from '@/domain/files';
import type { UserStorage } from '@/storage/UserStorage';
import { showError } from '@/ui/feedback';

import { openPath } from './navigation';
import { useSession } from './session';

const RECORD_NAME = 'activePick';

/** A screen that collects files, and the files that it holds. */
export interface PickTarget {
  path: string;
  files: PickedFile[];
}

interface PickRecord extends PickTarget {
  source: FileSource;
}

const useRecoveryStore = create<{ target: PickTarget | null }>(() => ({ target: null }));

/** Keeps `record` on the device while `pickFiles` runs. A storage failure costs only the recovery. */
export async function runRecordedPick<Result>(
  storage: UserStorage,
  record: PickRecord,
  pickFiles: () => Promise<Result>,
): Promise<Result> {
  await storage.writeRecord(RECORD_NAME, record).catch(() => undefined);
  return pickFiles().finally(() => storage.deleteRecord(RECORD_NAME).catch(() => undefined));
}

/** Reopens the screen of an interrupted pick, which takes the files with `useRecoveredFiles`. */
export function usePickRecovery(): void {
  const { filePicker } = useAdapters();
  const { storage, user } = useSession();
  const pathname = usePathname();
  const isStarting = pathname === '/';
  const openTarget = useEffectEvent((target: PickTarget) => {
    useRecoveryStore.setState({ target });
    if (target.path !== pathname) openPath(target.path, user);
  });

  useEffect(() => {
    // The start screen's redirect would replace the reopened screen.
    if (isStarting) return;
    takeInterruptedPick(storage, filePicker).then((target) => target && openTarget(target), showError);
    return () => useRecoveryStore.setState({ target: null });
  }, [filePicker, isStarting, storage]);
}

/** Calls `onRecover` once with the recovered files of `target` that it does not hold. */
export function useRecoveredFiles(target: PickTarget | undefined, onRecover: (files: PickedFile[]) => void): void {
  const recovered = useRecoveryStore((state) => (state.target?.path === target?.path ? state.target : null));
  const takeFiles = useEffectEvent((files: PickedFile[]) => {
    useRecoveryStore.setState({ target: null });
    // A draft keeps its files in memory if Android ends the activity but not the process.
    onRecover(files.filter(({ uri }) => !target?.files.some((file) => file.uri === uri)));
  });

  useEffect(() => {
    if (recovered) takeFiles(recovered.files);
  }, [recovered]);
}

async function takeInterruptedPick(storage: UserStorage, filePicker: FilePicker): Promise<PickTarget | null> {
  const record = await storage.readRecord<PickRecord>(RECORD_NAME);
  if (!record) return null;
  const files = [...record.files, ...(await filePicker.takePendingFiles(record.source))];
  await storage.deleteRecord(RECORD_NAME);
  return files.length > 0 ? { path: record.path, files } : null;
}

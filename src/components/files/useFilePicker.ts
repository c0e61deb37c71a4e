import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '@/adapters';
import type { PickedFile } from '@/adapters/FilePicker';
import { AppError } from '@/domain/errors';
import { type AcceptedFiles, type FileSource, type LocalFile, MAX_FILE_COUNT } from '@/domain/files';
import { type PickTarget, runRecordedPick, useRecoveredFiles } from '@/state/pickRecovery';
import { getPickedName, prepareFile } from '@/state/prepareFile';
import { useSession } from '@/state/session';
import { playErrorHaptic, showError } from '@/ui/feedback';
import { type SheetController, useSheet } from '@/ui/useSheet';

const PICK_MUTATION_KEY = ['pickFiles'];

interface FilePickerOptions {
  /** Receives the files that can be sent, if there are any. A rejection is shown as a toast. */
  onPick: (files: LocalFile[]) => unknown;
  /** How many more files may be added. */
  maxCount?: number;
  accept?: AcceptedFiles;
  /** Where the files return if Android ends the app during a pick. Without it they are lost. */
  recoveryTarget?: PickTarget;
}

interface RejectedFile {
  name: string;
  error: unknown;
}

export interface FilePickerController {
  /** Asks for the source. */
  open: () => void;
  pickFrom: (source: FileSource) => void;
  isPreparing: boolean;
  accept: AcceptedFiles;
  lastSource: FileSource | undefined;
  rejectedFiles: RejectedFile[];
  sheets: Record<'source' | 'permission' | 'rejection', SheetController>;
}

/** Picks, converts and checks files. Render a FileSourceSheet with the result. */
export function useFilePicker(options: FilePickerOptions): FilePickerController {
  const { onPick, maxCount = MAX_FILE_COUNT, accept = 'documents', recoveryTarget } = options;
  const { fileStore, filePicker } = useAdapters();
  const { storage, userFiles } = useSession();
  const sheets = { source: useSheet(), permission: useSheet(), rejection: useSheet() };
  const [rejectedFiles, setRejectedFiles] = useState<RejectedFile[]>([]);

  // One at a time, because a decoded photo takes tens of megabytes.
  const prepareFiles = async (pickedFiles: PickedFile[]) => {
    const files: LocalFile[] = [];
    const rejections: RejectedFile[] = [];
    for (const picked of pickedFiles) {
      try {
        if (files.length >= maxCount) throw buildCountError();
        files.push(await prepareFile({ fileStore, filePicker, userFiles }, picked, accept));
      } catch (error) {
        rejections.push({ name: getPickedName(picked), error });
      }
    }
    return { files, rejections };
  };

  const acceptFiles = async (pickedFiles: PickedFile[]) => {
    const { files, rejections } = await prepareFiles(pickedFiles);
    if (rejections.length > 0) {
      setRejectedFiles(rejections);
      playErrorHaptic();
      sheets.rejection.open();
    }
    if (files.length > 0) await onPick(files);
  };

  const mutation = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: async (source: FileSource) => {
      if (maxCount < 1) throw buildCountError();
      const pickFiles = () => filePicker.pickFiles(source, { accept, maxCount });
      const result = recoveryTarget
        ? await runRecordedPick(storage, { ...recoveryTarget, source }, pickFiles)
        : await pickFiles();
      if (result === 'denied') sheets.permission.open();
      else await acceptFiles(result);
    },
  });
  const recovery = useMutation({ mutationKey: PICK_MUTATION_KEY, mutationFn: acceptFiles });
  useRecoveredFiles(recoveryTarget, recovery.mutate);

  const openPicker = () => {
    if (maxCount < 1) showError(buildCountError());
    else if (accept === 'any') mutation.mutate('files');
    else sheets.source.open();
  };

  return {
    open: openPicker,
    pickFrom: mutation.mutate,
    isPreparing: mutation.isPending || recovery.isPending,
    accept,
    lastSource: mutation.variables,
    rejectedFiles,
    sheets,
  };
}

export function useIsPreparingFiles(): boolean {
  return useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
}

function buildCountError(): AppError {
  return new AppError({ code: 'too_many_files', message: `a message has at most ${MAX_FILE_COUNT} files` });
}

import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import {
  createTeamNote,
  deleteTeamNote,
  listTeamNotes,
  type TeamNoteCreate,
  type TeamNoteResponse,
  updateTeamNote,
} from '@/generated';
import { getData } from '@/net/http';

import { buildCompanyKey } from './companies';
import { useIdempotencyHeaders } from './useIdempotencyHeaders';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const buildNotesKey = (companyId: string) => [...buildCompanyKey(companyId), 'teamNotes'] as const;

export function useTeamNotes(companyId: string): PagedQuery<TeamNoteResponse> {
  return usePagedQuery({
    queryKey: buildNotesKey(companyId),
    fetchPage: (cursor, signal) => listTeamNotes({ path: { company_id: companyId }, query: { cursor }, signal }),
  });
}

/** Updates `note`, or creates a note if there is none. */
export function useSaveTeamNote(
  companyId: string,
  note: TeamNoteResponse | undefined,
): UseMutationResult<TeamNoteResponse, Error, TeamNoteCreate> {
  const queryClient = useQueryClient();
  const getHeaders = useIdempotencyHeaders();
  return useMutation({
    mutationFn: (body) =>
      getData(
        note
          ? updateTeamNote({ path: { note_id: note.id }, body: { ...body, updatedAt: note.updatedAt } })
          : createTeamNote({ path: { company_id: companyId }, body, headers: getHeaders(body) }),
      ),
    onSettled: () => queryClient.invalidateQueries({ queryKey: buildNotesKey(companyId) }),
    meta: { isErrorHandled: true },
  });
}

export function useDeleteTeamNote(companyId: string): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (noteId) => deleteTeamNote({ path: { note_id: noteId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: buildNotesKey(companyId) }),
  });
}

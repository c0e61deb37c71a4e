import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/domain/errors';
import {
  type ArticleResponse,
  type ArticleSourceInput,
  type ArticleSourceOutput,
  createArticle,
  deleteArticle,
  getArticleSource,
  listArticles,
  updateArticle,
} from '@/generated';
import { getLanguage } from '@/i18n';
import { getData } from '@/net/http';

import { fetchAllPages } from './fetchAllPages';
import { useSession } from './session';
import { useIdempotencyHeaders } from './useIdempotencyHeaders';

const ARTICLES_KEY = ['articles'] as const;
// A record, unlike a cache entry, is not evicted when chats fill the cache. The server bounds its size.
const RECORD_NAME = 'articles';

interface LibraryQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Returns every article with its text: the device's copy at once, then the server's. */
export function useArticles(): LibraryQuery<ArticleResponse[]> {
  const { storage } = useSession();
  const { i18n } = useTranslation();
  const queryClient = useQueryClient();
  const storedKey = ['storedArticles'];
  const storedQuery = useQuery({
    queryKey: storedKey,
    queryFn: () => storage.readRecord<ArticleResponse[]>(RECORD_NAME),
    staleTime: 'static',
    meta: { isTransient: true },
  });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...ARTICLES_KEY, i18n.language],
    queryFn: async ({ signal }) => {
      const language = getLanguage();
      const articles = await fetchAllPages(({ cursor }) => listArticles({ query: { language, cursor }, signal }));
      queryClient.setQueryData(storedKey, articles);
      // A failed write costs only offline reading, so it does not hide the articles.
      await storage.writeRecord(RECORD_NAME, articles).catch(() => undefined);
      return articles;
    },
    meta: { isTransient: true },
  });
  return {
    data: data ?? storedQuery.data ?? undefined,
    error: storedQuery.isPending ? null : error,
    isFetching,
    refetch,
  };
}

export function useArticle(articleId: string): LibraryQuery<ArticleResponse> {
  const query = useArticles();
  const data = query.data?.find(({ id }) => id === articleId);
  const isMissing = query.data && !data && !query.error && !query.isFetching;
  const error = isMissing
    ? new AppError({ code: 'not_found', message: `articleId=${articleId} not found` })
    : query.error;
  return { ...query, data, error };
}

export function useArticleSource(articleId: string): UseQueryResult<ArticleSourceOutput> {
  return useQuery({
    queryKey: ['articleSource', articleId],
    queryFn: ({ signal }) => getData(getArticleSource({ path: { article_id: articleId }, signal })),
    // The editor must never start from an earlier version.
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Updates `articleId`, or creates an article without one. */
export function useSaveArticle(articleId?: string): UseMutationResult<ArticleResponse, Error, ArticleSourceInput> {
  const queryClient = useQueryClient();
  const getHeaders = useIdempotencyHeaders();
  return useMutation({
    mutationFn: (body) =>
      articleId
        ? getData(updateArticle({ path: { article_id: articleId }, body }))
        : getData(createArticle({ body, headers: getHeaders(body) })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ARTICLES_KEY }),
    meta: { isErrorHandled: true },
  });
}

export function useDeleteArticle(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (articleId) => deleteArticle({ path: { article_id: articleId } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ARTICLES_KEY }),
  });
}

import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type CompanyCreate,
  type CompanyResponse,
  type CompanyUpdate,
  createCompany,
  type FeeQuote,
  getFeeQuote,
  type GetFeeQuoteData,
  updateCompany,
} from '@/generated';
import { getData } from '@/net/http';

import { buildCompanyKey, COMPANY_LIST_KEY } from './companies';
import { useIdempotencyHeaders } from './useIdempotencyHeaders';

export type FeeFactors = GetFeeQuoteData['query'];

/** The previous quote stays while the next one loads, so the fee does not flicker as the user types. */
export function useFeeQuote(factors: FeeFactors): UseQueryResult<FeeQuote> {
  return useQuery({
    queryKey: ['feeQuote', factors],
    queryFn: ({ signal }) => getData(getFeeQuote({ query: factors, signal })),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}

export function useCreateCompany(): UseMutationResult<CompanyResponse, Error, CompanyCreate> {
  const getHeaders = useIdempotencyHeaders();
  return useMutation({
    mutationFn: (body: CompanyCreate) => getData(createCompany({ body, headers: getHeaders(body) })),
    onSuccess: useCacheCompany(),
    meta: { isErrorHandled: true },
  });
}

export function useUpdateCompany(companyId: string): UseMutationResult<CompanyResponse, Error, CompanyUpdate> {
  return useMutation({
    mutationFn: (body: CompanyUpdate) => getData(updateCompany({ path: { company_id: companyId }, body })),
    onSuccess: useCacheCompany(),
    meta: { isErrorHandled: true },
  });
}

function useCacheCompany(): (company: CompanyResponse) => void {
  const queryClient = useQueryClient();
  return (company) => {
    queryClient.setQueryData(buildCompanyKey(company.id), company);
    void queryClient.invalidateQueries({ queryKey: COMPANY_LIST_KEY });
  };
}

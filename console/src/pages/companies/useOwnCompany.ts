import { companyApi, type Company } from '@respite/core/companies/company-api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../api/hooks';
import { useAccount } from '../../frame/account';

export function useOwnCompany(): UseQueryResult<Company> {
  return useApi(companyApi.get, { params: { id: useAccount().companyId ?? '' } });
}

import { createContext } from 'react';

import type { Company } from '@/lib/db/company';
import type { ReferenceData } from '@/lib/db/reference';

import { useRequiredContext } from './useRequiredContext';

export const CompanyContext = createContext<Company | null>(null);
export const ReferenceDataContext = createContext<ReferenceData | null>(null);

export function useCompany(): Company {
  return useRequiredContext(CompanyContext, 'CompanyContext');
}

export function useReferenceData(): ReferenceData {
  return useRequiredContext(ReferenceDataContext, 'ReferenceDataContext');
}

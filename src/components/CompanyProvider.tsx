import { type ReactNode, useMemo } from 'react';

import { CompanyContext, ReferenceDataContext } from '@/hooks/useCompany';
import { FormattersContext } from '@/hooks/useFormatters';
import { useLocale } from '@/hooks/useLocale';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { loadCompany } from '@/lib/db/company';
import { loadReferenceData } from '@/lib/db/reference';
import { createFormatters } from '@/lib/formatters';

/** Loads the few rows that most screens need, so that they read them synchronously. */
export function CompanyProvider({ children }: { children: ReactNode }) {
  const { data: company, error: companyError } = useLocalQuery(['company'], loadCompany);
  const { data: referenceData, error: referenceError } = useLocalQuery(
    ['referenceData'],
    loadReferenceData,
  );
  const { languageTag } = useLocale();
  const { currency, priceDecimals = 0 } = company ?? {};
  const formatters = useMemo(
    () => (currency ? createFormatters({ languageTag, currency, priceDecimals }) : null),
    [languageTag, currency, priceDecimals],
  );

  if (companyError ?? referenceError) throw companyError ?? referenceError;
  if (!company || !referenceData) return null;
  return (
    <CompanyContext value={company}>
      <ReferenceDataContext value={referenceData}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </ReferenceDataContext>
    </CompanyContext>
  );
}

import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import type { MirrorWarning } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';

import { ExplainedRow } from '../ExplainedRow';

export function WarningRow({ warning }: { warning: MirrorWarning }) {
  const { t } = useTranslation();
  return (
    <ExplainedRow
      title={joinDetails(warning.table, warning.key)}
      subtitle={t(`admin.erp.warnings.${warning.code}`)}
      leading={<IconTile icon="warning-outline" tone="warning" />}
      diagnostic={warning.code === 'invalid_row' ? warning.message : null}
    />
  );
}

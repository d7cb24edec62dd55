import { useTranslation } from 'react-i18next';

import { SheetRows } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ErpServiceCheck } from '@/lib/api/generated';

import { ExplainedRow } from '../ExplainedRow';
import { WarningRow } from './WarningRow';

interface CheckResultSheetProps {
  checks: ErpServiceCheck[];
  onClose: () => void;
}

export function CheckResultSheet({ checks, onClose }: CheckResultSheetProps) {
  const { t } = useTranslation();
  const hasFailure = checks.some((check) => check.errorText !== null);
  return (
    <Sheet isOpen onClose={onClose}>
      <Text role="heading" variant="heading">
        {t(hasFailure ? 'admin.erp.check.failedTitle' : 'admin.erp.check.passedTitle')}
      </Text>
      <SheetRows>
        {checks.map(({ service, errorText }) => (
          <ExplainedRow
            key={service}
            title={t(`admin.erp.check.${service}`)}
            subtitle={t(errorText ? 'admin.erp.check.failed' : 'admin.erp.check.passed')}
            leading={
              <IconTile
                icon={errorText ? 'close' : 'checkmark'}
                tone={errorText ? 'danger' : 'success'}
              />
            }
            diagnostic={errorText}
          />
        ))}
        {checks
          .flatMap((check) => check.warnings)
          .map((warning) => (
            <WarningRow key={warning.table} warning={warning} />
          ))}
      </SheetRows>
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

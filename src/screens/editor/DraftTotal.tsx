import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Draft } from '@/domain/draft';
import { applyTypeSign } from '@/domain/totals';
import { useDraftTotals } from '@/hooks/useDraftTotals';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatters';

export function DraftTotal({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totals = useDraftTotals(draft);
  const count = draft.lines.length;
  return (
    <Column accessible aria-live="polite">
      <Text variant="caption" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {joinDetails(t('common.lineCount', { count }), count > 0 && t('editor.estimate'))}
      </Text>
      <Text variant="heading" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {totals ? formatMoney(applyTypeSign(draft.type, totals.total)) : ' '}
      </Text>
    </Column>
  );
}

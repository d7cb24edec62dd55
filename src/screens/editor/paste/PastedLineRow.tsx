import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';
import { QUANTITY_LIMITS } from '@/domain/decimalInput';
import { calculateExtension } from '@/domain/decimals';
import type { PastedChoice, PastedLine } from '@/domain/pastedOrder';
import { findPriceTier } from '@/domain/pricing';
import { useDecimalInput } from '@/hooks/useDecimalInput';
import { useFormatters } from '@/hooks/useFormatters';
import { describeRestriction } from '@/lib/describeAvailability';
import { joinDetails } from '@/lib/formatters';

interface PastedLineRowProps {
  line: PastedLine;
  /** What will be added for the line: its match, or what the user chose. */
  choice?: PastedChoice;
  isDuplicate: boolean;
  onChoose: () => void;
}

const STATUS_APPEARANCES: Record<PastedLine['status'], { icon: IconName; tone: Tone }> = {
  matched: { icon: 'checkmark', tone: 'success' },
  ambiguous: { icon: 'help', tone: 'warning' },
  noQuantity: { icon: 'help', tone: 'warning' },
  invalidQuantity: { icon: 'close', tone: 'danger' },
  restricted: { icon: 'close', tone: 'danger' },
  unknown: { icon: 'close', tone: 'danger' },
  header: { icon: 'remove', tone: 'neutral' },
};

export function PastedLineRow({ line, choice, isDuplicate, onChoose }: PastedLineRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { parseText } = useDecimalInput(QUANTITY_LIMITS);
  const onPress = 'choices' in line ? onChoose : undefined;

  if (choice) {
    const { item, qty } = choice;
    return (
      <ListRow
        title={item.description || item.id}
        subtitle={joinDetails(`${formatNumber(qty)} × ${item.id}`, item.unit)}
        leading={<IconTile {...STATUS_APPEARANCES.matched} />}
        value={formatMoney(calculateExtension(qty, findPriceTier(item.tiers, qty).unitPrice))}
        badge={isDuplicate && <Badge tone="warning" label={t('editor.paste.duplicate')} />}
        onPress={onPress}
      />
    );
  }

  function describeProblem() {
    if (line.status === 'invalidQuantity') return parseText(line.quantityText).message;
    if (line.status !== 'restricted') return t(`editor.paste.statuses.${line.status}`);
    return (
      line.item.restriction && describeRestriction(line.item.restriction, line.item.description)
    );
  }

  return (
    <ListRow
      title={line.text}
      subtitle={joinDetails(t('editor.paste.row', { number: line.rowNumber }), describeProblem())}
      leading={<IconTile {...STATUS_APPEARANCES[line.status]} />}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

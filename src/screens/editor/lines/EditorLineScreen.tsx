import { useTranslation } from 'react-i18next';

import { Memos } from '@/components/Memos';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import type { Draft, DraftLine } from '@/domain/draft';
import { getRestriction } from '@/domain/draftLines';
import { useUser } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { describeRestriction } from '@/lib/describeAvailability';
import { describePriceUnit } from '@/lib/describeUnit';
import { joinDetails } from '@/lib/formatters';
import type { ScreenProps } from '@/navigation/types';
import { useDraft, useDraftStore } from '@/stores/draft';
import { changeLine } from '@/stores/editor/lineEdits';

import { DoneFooter } from '../DoneFooter';
import { LeaveScreen } from '../DraftGuard';
import { WarehouseField } from '../WarehouseField';
import { LineOptions } from './LineOptions';
import { PriceCard } from './PriceCard';
import { useLineActions } from './useLineActions';

export function EditorLineScreen({ route }: ScreenProps<'EditorLine'>) {
  const draft = useDraft();
  const line = draft?.lines.find(({ id }) => id === route.params.lineId);
  return draft && line ? <LineEditor draft={draft} line={line} /> : <LeaveScreen />;
}

function LineEditor({ draft, line }: { draft: Draft; line: DraftLine }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { removeWithUndo } = useLineActions();
  const isPortalUser = useUser().role === 'portal';
  const item = useDraftStore((state) => state.saleItems.get(line.itemCode));
  const restriction = getRestriction(item);
  const availableQty = item?.availableQuantities[line.warehouse];
  const header = (
    <Header
      title={line.description}
      subtitle={joinDetails(line.itemCode, line.unit && describePriceUnit(line.unit))}
    />
  );

  if (restriction) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="ban-outline"
          tone="danger"
          title={t(`editor.restrictions.${restriction}`)}
          message={describeRestriction(restriction, line.description)}
          action={{
            label: t('editor.line.remove'),
            icon: 'trash-outline',
            onPress: () => removeWithUndo(line),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<DoneFooter draft={draft} />}>
      <ScrollContent>
        {item && (
          <>
            <PriceCard line={line} item={item} type={draft.type} />
            <Card>
              <WarehouseField
                value={line.warehouse}
                hint={
                  availableQty && t('editor.line.available', { qty: formatNumber(availableQty) })
                }
                onChange={(warehouse) => changeLine(line.id, { warehouse })}
              />
            </Card>
            {!isPortalUser && <LineOptions line={line} item={item} />}
            <Memos itemCode={line.itemCode} />
          </>
        )}
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('editor.line.remove')}
          onPress={() => removeWithUndo(line)}
        />
      </ScrollContent>
    </Screen>
  );
}

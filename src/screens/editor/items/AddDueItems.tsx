import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/errorToast';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Draft } from '@/domain/draft';
import type { ItemQuantity } from '@/domain/draftLines';
import { useAccount } from '@/hooks/useAccount';
import { reportRefusals } from '@/hooks/useEditorContext';
import { addItems, removeLines } from '@/stores/editor/lineEdits';

/** Offers the due items that have no line yet, and then the way to take them out again. */
export function AddDueItems({ draft, dueItems }: { draft: Draft; dueItems: ItemQuantity[] }) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const [addedLineIds, setAddedLineIds] = useState<string[]>([]);
  const addedLineCount = draft.lines.filter(({ id }) => addedLineIds.includes(id)).length;
  const lineCodes = new Set(draft.lines.map((line) => line.itemCode));
  const missingItems = dueItems.filter(({ itemCode }) => !lineCodes.has(itemCode));

  async function addMissingItems() {
    const result = await addItems(database, missingItems, 'setQuantity');
    reportRefusals(result);
    setAddedLineIds(result?.lines.map((line) => line.id) ?? []);
  }

  if (addedLineCount > 0) {
    return (
      <Banner
        tone="success"
        message={t('editor.due.added', { count: addedLineCount })}
        action={{
          label: t('common.undo'),
          onPress: () => removeLines(({ id }) => addedLineIds.includes(id)),
        }}
      />
    );
  }
  if (missingItems.length === 0)
    return <Banner tone="neutral" message={t('editor.due.allAdded')} />;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="repeat-outline" />
        <Column grows>
          <Text variant="rowTitle">{t('editor.due.title', { count: missingItems.length })}</Text>
          <Text variant="caption" color="textSecondary">
            {t('editor.due.message')}
          </Text>
        </Column>
      </Row>
      <Button
        isCompact
        icon="add"
        label={t('editor.due.addAll')}
        onPress={() => addMissingItems().catch(showErrorToast)}
      />
    </Card>
  );
}

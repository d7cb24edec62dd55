import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { CardList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Draft } from '@/domain/draft';
import type { PastedChoice, PastedLine } from '@/domain/pastedOrder';
import { useCompany } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';

import { PastedLineRow } from './PastedLineRow';

interface PastePreviewProps {
  draft: Draft;
  lines: PastedLine[];
  isAdding: boolean;
  onEdit: () => void;
  onAdd: (choices: PastedChoice[]) => void;
}

const SECTIONS = ['ambiguous', 'unknown', 'matched', 'header'] as const;

function getSection(line: PastedLine): (typeof SECTIONS)[number] {
  if (line.status === 'matched' || line.status === 'header') return line.status;
  return 'choices' in line ? 'ambiguous' : 'unknown';
}

/** Lists every pasted row, those that need attention first. */
export function PastePreview({ draft, lines, isAdding, onEdit, onAdd }: PastePreviewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { warnDuplicateItems } = useCompany();
  const [choicesByRow, setChoicesByRow] = useState<Record<number, PastedChoice>>({});
  const [openLine, setOpenLine] = useState<PastedLine | null>(null);

  const getChoice = (line: PastedLine) =>
    line.status === 'matched' ? line.choice : choicesByRow[line.rowNumber];
  const choices = lines.flatMap((line) => getChoice(line) ?? []);
  const omittedCount = lines.filter((line) => line.status !== 'header').length - choices.length;
  const isDuplicate = (choice?: PastedChoice) =>
    warnDuplicateItems &&
    (draft.lines.some((line) => line.itemCode === choice?.item.id) ||
      choices.find(({ item }) => item.id === choice?.item.id) !== choice);

  const footer = (
    <>
      {omittedCount > 0 && (
        <Text variant="label" color="warning" align="center" aria-live="polite">
          {t('editor.paste.omitted', { count: omittedCount })}
        </Text>
      )}
      <Row gap="sm" align="stretch">
        <Button variant="secondary" label={t('common.edit')} onPress={onEdit} />
        <Button
          grows
          label={t('editor.paste.add', { count: choices.length })}
          isDisabled={choices.length === 0}
          isLoading={isAdding}
          onPress={() => onAdd(choices)}
        />
      </Row>
    </>
  );
  return (
    <Screen
      header={<Header title={t('editor.paste.title')} subtitle={draft.customerName} />}
      footer={footer}
    >
      <CardList
        rows={SECTIONS.flatMap((section) => lines.filter((line) => getSection(line) === section))}
        getKey={(line) => String(line.rowNumber)}
        getSectionTitle={(line) => t(`editor.paste.sections.${getSection(line)}`)}
        renderRow={(line) => (
          <PastedLineRow
            line={line}
            choice={getChoice(line)}
            isDuplicate={isDuplicate(getChoice(line))}
            onChoose={() => setOpenLine(line)}
          />
        )}
      />
      {openLine && 'choices' in openLine && (
        <ActionSheet
          isOpen
          title={t(
            openLine.status === 'noQuantity' ? 'editor.paste.chooseOne' : 'editor.paste.choose',
            { text: openLine.text },
          )}
          actions={openLine.choices.map((choice) => ({
            label: `${formatNumber(choice.qty)} × ${choice.item.id}`,
            description: choice.item.description,
            icon: 'cube-outline',
            onPress: () => setChoicesByRow({ ...choicesByRow, [openLine.rowNumber]: choice }),
          }))}
          onClose={() => setOpenLine(null)}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/errorToast';
import { Header } from '@/components/ui/Header';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { Draft } from '@/domain/draft';
import type { PastedChoice } from '@/domain/pastedOrder';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { reportRefusals } from '@/hooks/useEditorContext';
import { matchPastedOrder } from '@/lib/db/pastedOrder';
import { describeError } from '@/lib/describeError';
import { addItems } from '@/stores/editor/lineEdits';

import { DraftGuard } from '../DraftGuard';
import { PastePreview } from './PastePreview';

export function PasteOrderScreen() {
  return <DraftGuard>{(draft) => <PasteOrder draft={draft} />}</DraftGuard>;
}

function PasteOrder({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const releaseGuard = useDiscardGuard(hasText);

  const matchMutation = useMutation({
    mutationFn: () => matchPastedOrder(database, draft, text),
  });
  const addMutation = useMutation({
    mutationFn(choices: PastedChoice[]) {
      const requests = choices.map(({ item, qty }) => ({ itemCode: item.id, qty }));
      return addItems(database, requests, 'addLine');
    },
    onSuccess(result) {
      reportRefusals(result);
      releaseGuard();
      navigation.goBack();
    },
    onError: showErrorToast,
  });

  if (matchMutation.data?.length) {
    return (
      <PastePreview
        draft={draft}
        lines={matchMutation.data}
        isAdding={addMutation.isPending || addMutation.isSuccess}
        onEdit={matchMutation.reset}
        onAdd={addMutation.mutate}
      />
    );
  }
  const matchError = matchMutation.error && describeError(matchMutation.error);
  return (
    <Screen
      header={<Header title={t('editor.paste.title')} subtitle={draft.customerName} />}
      footer={
        <Button
          label={t('editor.paste.preview')}
          isDisabled={!hasText}
          isLoading={matchMutation.isPending}
          onPress={matchMutation.mutate}
        />
      }
    >
      <ScrollContent>
        <Card>
          <TextField
            label={t('editor.paste.label')}
            hint={t('editor.paste.hint')}
            error={matchMutation.isSuccess ? t('editor.paste.noRows') : matchError}
            placeholder={t('editor.paste.example')}
            value={text}
            multiline
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
            onChangeText={setText}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });

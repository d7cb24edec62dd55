import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import type { Draft } from '@/domain/draft';

import { DraftTotal } from './DraftTotal';

/** The footer of a screen whose edits apply as they are made. */
export function DoneFooter({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <Column grows>
        <DraftTotal draft={draft} />
      </Column>
      <Button
        label={t('common.done')}
        icon="checkmark"
        onPress={() => {
          Keyboard.dismiss();
          navigation.goBack();
        }}
      />
    </Row>
  );
}

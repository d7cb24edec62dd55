import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/errorToast';
import { Column, Row } from '@/components/ui/Stack';
import type { Draft } from '@/domain/draft';
import type { DraftProblem } from '@/domain/draftValidation';
import { useEditorContext } from '@/hooks/useEditorContext';
import { playWarningHaptic } from '@/lib/device/haptics';
import { renewDraft } from '@/stores/editor/draftRenewal';

import { DraftTotal } from './DraftTotal';

/** The live total, and the only way to Review: it opens for a valid draft at current prices. */
export function EditorFooter({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useEditorContext();

  function showProblem(problem: DraftProblem) {
    playWarningHaptic();
    const name = 'line' in problem ? problem.line.description : draft.customerName;
    // A restricted line's screen states the restriction and offers only its removal.
    if (problem.kind !== 'inactive' && problem.kind !== 'blocked')
      toast.warning(t(`editor.problems.${problem.kind}`, { name }));
    if ('line' in problem) navigation.navigate('EditorLine', { lineId: problem.line.id });
    else if (problem.kind !== 'noLines' && problem.kind !== 'type')
      navigation.navigate('EditorHeader');
  }

  async function openReview() {
    Keyboard.dismiss();
    const renewal = await renewDraft(context);
    // Another screen, opened during the renewal, could change the draft beneath Review.
    if (!renewal || !navigation.isFocused()) return;
    if (renewal.hasChanges) {
      toast.warning(t('editor.problems.changed'));
      navigation.navigate('Editor', undefined, { pop: true });
    } else if (renewal.problem) {
      showProblem(renewal.problem);
    } else {
      // An Undo that is still offered would change the draft after its validation.
      toast.dismiss();
      navigation.navigate('Review');
    }
  }

  return (
    <Row gap="md">
      <Column grows>
        <DraftTotal draft={draft} />
      </Column>
      <Button
        label={t('editor.review')}
        variant={draft.lines.length > 0 ? 'primary' : 'secondary'}
        trailingIcon="arrow-forward"
        onPress={() => openReview().catch(showErrorToast)}
      />
    </Row>
  );
}

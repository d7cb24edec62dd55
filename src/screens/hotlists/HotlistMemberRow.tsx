import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { showUndoToast } from '@/components/ui/undoToast';
import { spacing } from '@/constants/theme';
import type { Hotlist } from '@/domain/hotlists';
import { useHotlistActions } from '@/hooks/useHotlists';
import type { HotlistMember } from '@/lib/db/hotlistMembers';

import { MemberTile } from './MemberTile';

export function HotlistMemberRow({ hotlist, member }: { hotlist: Hotlist; member: HotlistMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setMembership } = useHotlistActions();
  const { id, name, details, isAvailable } = member;

  function openMember() {
    if (hotlist.kind === 'item') navigation.navigate('ItemDetail', { itemCode: id });
    else if (hotlist.kind === 'customer') navigation.navigate('CustomerDetail', { customerId: id });
    else navigation.navigate('ContactDetail', { contactId: id });
  }

  async function removeMember() {
    if (!(await setMembership(hotlist.id, id, false))) return;
    showUndoToast(t('hotlists.removed', { name }), () => setMembership(hotlist.id, id, true));
  }

  return (
    <Row style={styles.row}>
      <Column grows>
        <ListRow
          title={name}
          subtitle={isAvailable ? details : t('hotlists.unavailable')}
          leading={<MemberTile kind={hotlist.kind} member={member} />}
          onPress={isAvailable ? openMember : undefined}
        />
      </Column>
      <IconButton
        variant="plain"
        icon="remove-circle-outline"
        label={t('hotlists.remove', { name })}
        onPress={removeMember}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs } });

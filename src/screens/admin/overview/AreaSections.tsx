import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const AREA_GROUPS = [
  {
    name: 'manage',
    areas: [
      { route: 'Users', name: 'users', icon: 'people-outline' },
      { route: 'Devices', name: 'devices', icon: 'phone-portrait-outline' },
      { route: 'CompanySettings', name: 'company', icon: 'options-outline' },
      { route: 'ErpConnection', name: 'erp', icon: 'server-outline' },
    ],
  },
  {
    name: 'activity',
    areas: [
      { route: 'Submissions', name: 'submissions', icon: 'file-tray-outline' },
      { route: 'CardPayments', name: 'payments', icon: 'card-outline' },
      { route: 'Signatures', name: 'signatures', icon: 'create-outline' },
      { route: 'AuditLog', name: 'audit', icon: 'reader-outline' },
    ],
  },
] as const;

export function AreaSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return AREA_GROUPS.map((group) => (
    <Section key={group.name} title={t(`admin.groups.${group.name}`)}>
      <RowCard>
        {group.areas.map(({ route, name, icon }) => (
          <ListRow
            key={route}
            title={t(`admin.${name}.title`)}
            subtitle={t(`admin.${name}.description`)}
            leading={<IconTile icon={icon} />}
            hasChevron
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowCard>
    </Section>
  ));
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

interface SetupSectionProps {
  hasConnection: boolean;
  hasCompanyName: boolean;
  hasOtherUsers: boolean;
}

/** The steps from an empty server to a working company. It is hidden once all are done. */
export function SetupSection({ hasConnection, hasCompanyName, hasOtherUsers }: SetupSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [
    { route: 'ErpConnectionForm', icon: 'link-outline', isDone: hasConnection },
    { route: 'CompanySettings', icon: 'business-outline', isDone: hasCompanyName },
    { route: 'NewUser', icon: 'person-add-outline', isDone: hasOtherUsers },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;
  return (
    <Section title={t('admin.setup.title', { doneCount, stepCount: steps.length })}>
      <RowCard>
        {steps.map(({ route, icon, isDone }) => (
          <ListRow
            key={route}
            title={t(`admin.setup.${route}.title`)}
            subtitle={isDone ? t('common.done') : t(`admin.setup.${route}.description`)}
            leading={
              <IconTile icon={isDone ? 'checkmark' : icon} tone={isDone ? 'success' : 'accent'} />
            }
            hasChevron={!isDone}
            onPress={isDone ? undefined : () => navigation.navigate(route)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePermission } from '@/hooks/useAccount';
import { useSettings } from '@/stores/settings';

import { ChoiceRow } from './ChoiceRow';
import { ShipDaysRow } from './ShipDaysRow';

const LANGUAGES = ['device', 'en', 'es'] as const;
const THEMES = ['device', 'light', 'dark'] as const;
const ITEM_LISTS = ['select', 'lastPurchase', 'none'] as const;

interface SettingSwitchProps {
  name: 'showSrp' | 'showMemos' | 'sendAutomatically';
  icon: IconName;
}

function SettingSwitch({ name, icon }: SettingSwitchProps) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t(`settings.${name}.title`)}
      subtitle={t(`settings.${name}.description`)}
      leading={<IconTile icon={icon} />}
      value={useSettings((settings) => settings[name])}
      onChange={(value) => useSettings.setState({ [name]: value })}
    />
  );
}

export function DisplaySection() {
  const { t } = useTranslation();
  const { language, theme } = useSettings();
  const canViewMemos = usePermission('view_memos');
  return (
    <Section title={t('settings.sections.display')}>
      <RowCard>
        <ChoiceRow
          title={t('settings.language.title')}
          icon="language-outline"
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={language}
          onChange={(value) => useSettings.setState({ language: value })}
        />
        <ChoiceRow
          title={t('settings.theme.title')}
          icon="contrast-outline"
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme}
          onChange={(value) => useSettings.setState({ theme: value })}
        />
        <SettingSwitch name="showSrp" icon="pricetag-outline" />
        {canViewMemos && <SettingSwitch name="showMemos" icon="reader-outline" />}
      </RowCard>
    </Section>
  );
}

export function TransactionsSection() {
  const { t } = useTranslation();
  const itemListDefault = useSettings((settings) => settings.itemListDefault);
  return (
    <Section title={t('settings.sections.transactions')}>
      <RowCard>
        <ChoiceRow
          title={t('settings.itemList.title')}
          icon="list-outline"
          options={ITEM_LISTS.map((value) => ({ value, label: t(`settings.itemList.${value}`) }))}
          value={itemListDefault}
          onChange={(value) => useSettings.setState({ itemListDefault: value })}
        />
        <ShipDaysRow />
        <SettingSwitch name="sendAutomatically" icon="paper-plane-outline" />
      </RowCard>
    </Section>
  );
}

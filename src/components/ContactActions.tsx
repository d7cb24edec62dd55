import { useTranslation } from 'react-i18next';

import { radii, spacing } from '@/constants/theme';
import { type ContactDetails, useContactActions } from '@/hooks/useContactActions';
import { createStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './ui/Icon';
import { Row } from './ui/Stack';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

export function ContactActions({ details }: { details: ContactDetails }) {
  const { t } = useTranslation();
  const { callPhone, sendEmail, showMap, addEvent } = useContactActions(details);
  return (
    <Row gap="sm" align="stretch">
      <ActionTile icon="call-outline" label={t('customers.actions.call')} onPress={callPhone} />
      <ActionTile icon="mail-outline" label={t('customers.actions.email')} onPress={sendEmail} />
      <ActionTile icon="navigate-outline" label={t('customers.actions.map')} onPress={showMap} />
      <ActionTile icon="calendar-outline" label={t('customers.actions.event')} onPress={addEvent} />
    </Row>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress?: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps) {
  const styles = useStyles();
  const color = onPress ? 'accent' : 'textSecondary';
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.tile, !onPress && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  disabled: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createStyles } from '@/hooks/useTheme';

interface ViewfinderProps {
  onCodeDetected: (code: string) => void;
  onError: () => void;
  onClose: () => void;
}

const CORNER_SIZE = 36;
const CORNER_WIDTH = 4;
const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** The camera's picture, dimmed outside a target frame, with the close and torch buttons. */
export function Viewfinder({ onCodeDetected, onError, onClose }: ViewfinderProps) {
  const { t } = useTranslation();
  const { CameraPreview } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const barInsets = { top: insets.top, left: insets.left, right: insets.right };
  return (
    <Column grows align="center" justify="center" style={styles.viewfinder}>
      <CameraPreview isTorchOn={isTorchOn} onCodeDetected={onCodeDetected} onError={onError} />
      <View aria-hidden style={styles.frame}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
        <View style={styles.aimLine} />
      </View>
      <Row gap="sm" style={[styles.bar, barInsets]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <Column grows>
          <Text role="heading" variant="header" color="onHero" align="center">
            {t('items.scanner.title')}
          </Text>
        </Column>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          isActive={isTorchOn}
          label={t(isTorchOn ? 'items.scanner.torchOff' : 'items.scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  // The picture continues behind the rounded corners of the panel below it.
  viewfinder: { overflow: 'hidden', marginBottom: -radii.sheet },
  bar: { position: 'absolute', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  frame: {
    width: '78%',
    maxWidth: 420,
    height: 190,
    maxHeight: '45%',
    justifyContent: 'center',
    borderRadius: radii.card,
    boxShadow: `0 0 0 2000px ${colors.backdrop}`,
  },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: colors.primary,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.card,
  },
  aimLine: { height: 2, marginHorizontal: spacing.xxl, backgroundColor: colors.primary },
}));

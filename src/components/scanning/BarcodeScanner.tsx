import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { radii, sizes, spacing } from '@/constants/theme';
import { createScanDebouncer } from '@/domain/scanDebouncer';
import { createStyles } from '@/hooks/useTheme';

import { SharedCodePicker } from './SharedCodePicker';
import { useCodeLookup, type ScanFeedback, type ScanHandler } from './useCodeLookup';
import { Viewfinder } from './Viewfinder';

export interface BarcodeScannerProps {
  /** `single` closes at the first item; `continuous` stays open until Done. */
  mode: 'single' | 'continuous';
  /** On Android toasts are hidden behind the scanner, so return feedback instead. */
  onItemScanned: ScanHandler;
  /** Shown under the feedback, such as a running total. */
  summary?: ReactNode;
  onClose: () => void;
}

/** The full-screen camera. Open it through `ScanButton`, which asks for the permission. */
export function BarcodeScanner({ mode, onItemScanned, summary, onClose }: BarcodeScannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const [isNewScan] = useState(createScanDebouncer);
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const isFinished = useRef(false);

  const { lookUpCode, sharedCode, resolveSharedCode } = useCodeLookup((item) => {
    if (isFinished.current) return;
    if (mode === 'single') {
      isFinished.current = true;
      onClose();
    }
    return onItemScanned(item);
  }, setFeedback);

  return (
    <ModalLayer onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.scanner}>
        <Viewfinder
          onCodeDetected={(code) => isNewScan(code, Date.now()) && !sharedCode && lookUpCode(code)}
          onError={() => setFeedback({ tone: 'danger', message: t('items.scanner.cameraFailed') })}
          onClose={onClose}
        />
        <ScrollView
          style={styles.panel}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {sharedCode ? (
            <SharedCodePicker sharedCode={sharedCode} onResolve={resolveSharedCode} />
          ) : (
            <>
              {feedback ? (
                <Banner {...feedback} />
              ) : (
                <Banner
                  tone="neutral"
                  icon="barcode-outline"
                  message={t(`items.scanner.hint.${mode}`)}
                />
              )}
              {summary}
              {mode === 'continuous' ? (
                <Button label={t('common.done')} onPress={onClose} />
              ) : (
                <Button
                  variant="secondary"
                  label={t('items.scanner.searchInstead')}
                  onPress={onClose}
                />
              )}
            </>
          )}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  scanner: { flex: 1, backgroundColor: colors.heroEnd },
  panel: {
    flexGrow: 0,
    maxHeight: '60%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
}));

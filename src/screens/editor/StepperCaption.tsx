import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';

/** The details beside a stepper. A narrow screen has room for one detail on each line. */
export function StepperCaption({ text }: { text: string }) {
  const isNarrow = useIsNarrow();
  return (
    <Text variant="caption" color="textSecondary">
      {isNarrow ? text.replaceAll(' · ', '\n') : text}
    </Text>
  );
}

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { SubmissionCounts } from '@/lib/api/generated';

export type OpenState = keyof SubmissionCounts;

/** In order of urgency. */
export const OPEN_STATES: OpenState[] = ['review', 'hold', 'failed', 'queued'];

export const STATE_APPEARANCES: Record<OpenState, { icon: IconName; tone: Tone }> = {
  review: { icon: 'help-circle-outline', tone: 'danger' },
  hold: { icon: 'hand-left-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  queued: { icon: 'time-outline', tone: 'accent' },
};

import { toast } from 'sonner-native';

import { describeError } from '@/lib/describeError';

export function showErrorToast(error: unknown): void {
  toast.error(describeError(error));
}

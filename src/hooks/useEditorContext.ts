import { toast } from 'sonner-native';

import { describeRestriction } from '@/lib/describeAvailability';
import type { EditorContext } from '@/stores/editor/editQueue';
import type { AddResult } from '@/stores/editor/lineEdits';

import { useAccount, useUser } from './useAccount';

export function useEditorContext(): EditorContext {
  return { database: useAccount().database, user: useUser() };
}

export function reportRefusals(result: AddResult | null): void {
  for (const { restriction, description } of result?.refusals ?? [])
    toast.warning(describeRestriction(restriction, description));
}

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { AuditEventRow } from '@/lib/api/generated';

export const CATEGORIES = ['signIns', 'changes', 'credit', 'mail'] as const;

type AuditAction = AuditEventRow['action'];
export type AuditCategory = (typeof CATEGORIES)[number];

export const AUDIT_ACTIONS: Record<
  AuditAction,
  { category: AuditCategory; icon: IconName; tone: Tone }
> = {
  signed_in: { category: 'signIns', icon: 'log-in-outline', tone: 'success' },
  sign_in_failed: { category: 'signIns', icon: 'warning-outline', tone: 'danger' },
  signed_out: { category: 'signIns', icon: 'log-out-outline', tone: 'neutral' },
  password_changed: { category: 'changes', icon: 'key-outline', tone: 'accent' },
  password_reset: { category: 'changes', icon: 'key-outline', tone: 'accent' },
  user_created: { category: 'changes', icon: 'person-add-outline', tone: 'accent' },
  user_updated: { category: 'changes', icon: 'person-outline', tone: 'accent' },
  user_disabled: { category: 'changes', icon: 'person-remove-outline', tone: 'warning' },
  user_enabled: { category: 'changes', icon: 'person-outline', tone: 'accent' },
  session_revoked: { category: 'changes', icon: 'phone-portrait-outline', tone: 'warning' },
  company_settings_updated: { category: 'changes', icon: 'options-outline', tone: 'accent' },
  erp_connection_updated: { category: 'changes', icon: 'server-outline', tone: 'accent' },
  erp_refresh_requested: { category: 'changes', icon: 'refresh', tone: 'neutral' },
  submission_resolved: { category: 'changes', icon: 'file-tray-outline', tone: 'accent' },
  payment_resolved: { category: 'changes', icon: 'card-outline', tone: 'accent' },
  confirmation_failed: { category: 'mail', icon: 'mail-outline', tone: 'danger' },
  credit_overridden: { category: 'credit', icon: 'hand-left-outline', tone: 'warning' },
};

export function listAuditActions(category: AuditCategory): AuditAction[] {
  // `Object.keys` loses the record's key type.
  const actions = Object.keys(AUDIT_ACTIONS) as AuditAction[];
  return actions.filter((action) => AUDIT_ACTIONS[action].category === category);
}

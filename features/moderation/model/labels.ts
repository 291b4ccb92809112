import type { ReportReason, ReportTarget } from '~/domain/moderation';

type Kind = ReportTarget['kind'];

export const REASON_LABELS: Record<ReportReason, string> = {
  abuse: 'Abusive',
  spam: 'Spam',
  incorrect: 'Wrong or faked',
  duplicate: 'Duplicate',
};

export const REASONS_BY_KIND: Record<Kind, ReportReason[]> = {
  message: ['abuse', 'spam'],
  plan: ['abuse', 'spam'],
  session: ['incorrect', 'abuse'],
  spot: ['duplicate', 'incorrect', 'abuse'],
};

export const REMOVE_LABELS: Partial<Record<Kind, string>> = {
  message: 'Hide message',
  session: 'Strike session',
  plan: 'Cancel plan',
};
export const REMOVED_LABELS: Partial<Record<Kind, string>> = {
  message: 'Hidden',
  session: 'Struck',
  plan: 'Cancelled',
};
export const RESTORE_LABELS: Partial<Record<Kind, string>> = {
  message: 'Unhide',
  session: 'Restore',
};

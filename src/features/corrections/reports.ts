import type {EventReport, MessageReport, PhotoReport} from '../../api/generated';

export type ReportTarget = {eventId: string} | {messageId: string} | {photoUrl: string};

type Report = Omit<EventReport, 'id'> | Omit<MessageReport, 'id'> | Omit<PhotoReport, 'id'>;

export const OTHER_REASON = 'Something else';

const COMMON_REASONS = ['Offensive or harmful', 'Spam or a scam', OTHER_REASON];

export const REPORT_COPY: Record<Report['kind'], {noun: string; reasons: string[]}> = {
  eventReport: {noun: 'event', reasons: ['Wrong or out of date', ...COMMON_REASONS]},
  messageReport: {noun: 'message', reasons: ['Misleading', ...COMMON_REASONS]},
  photoReport: {
    noun: 'photo',
    reasons: ['Not this venue', 'Used without permission', ...COMMON_REASONS],
  },
};

export function buildReport(target: ReportTarget): Report {
  if ('eventId' in target) {
    return {kind: 'eventReport', ...target};
  }
  return 'messageId' in target
    ? {kind: 'messageReport', ...target}
    : {kind: 'photoReport', ...target};
}

const REASONS = {
  day_moved: 'The day was moved, and this time had already passed.',
  too_late: 'The server could not send it in time, so it was held back.',
  day_over: 'The day was over by then.',
  no_recipients:
    'Nobody was left to get it: its guests were not invited yet, had arrived or could get no more, or its text was too long.',
  restored: 'The server was restored from a backup. It may have gone out before that, so ask a guest first.',
  event_deleted: 'The event was deleted at that time.',
  sms_budget: 'It would have passed the day’s limit of SMS on this server.',
  sms_not_enabled: 'SMS is not enabled for this event. Ask whoever runs your server.',
  missing_detail: 'Its text needs a date, time or venue that the day does not have.',
};

/** Why a planned reminder did not go. */
export const whyMissed = ({ missedReason, dueAt }) =>
  dueAt
    ? (REASONS[missedReason] ?? 'Sending was refused at that time.')
    : 'The day no longer has a date. Give it one, and this is planned again.';

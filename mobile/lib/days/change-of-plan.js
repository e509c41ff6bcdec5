import { isDayOver } from '@karibu/rules/templates.js';

/** Whether a guest has, or may have, an invitation that says when and where. */
export const hasInvitationsOut = ({ queued, sent, delivered, unknown, reached }) =>
  [queued, sent, delivered, unknown, reached].some((count) => count > 0);

/** Which of `date`, `time` and `venue` are among the saved `fields` of the day's form, and are news to its guests. */
export const detailsToTell = (fields, day, now) =>
  isDayOver(day, now) ? [] : ['date', 'time', 'venue'].filter((name) => fields[name]);

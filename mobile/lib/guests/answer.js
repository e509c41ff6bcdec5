/** `coming`, `not_coming` or `no_answer`. */
export function answerOf({ comingAt, notComingAt }) {
  if (comingAt) return 'coming';
  return notComingAt ? 'not_coming' : 'no_answer';
}

const FIELDS = { coming: 'coming', not_coming: 'notComing' };

/** The change to a guest that turns their `present` answer into `wanted`. No answer means taking the present one back. */
export const changeToAnswer = (present, wanted) =>
  wanted === 'no_answer' ? { [FIELDS[present]]: false } : { [FIELDS[wanted]]: true };

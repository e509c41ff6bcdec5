/** Every limit that the app and the server both state and enforce. */
export const LIMITS = Object.freeze({
  guestsPerDay: 10_000,
  eventsPerOwner: 200,
  daysPerEvent: 20,
  membersPerEvent: 100,
  importRows: 5_000,
  displayName: 60,
  name: 100,
  venue: 200,
  cardMessage: 300,
  notes: 1_000,
  partySize: 20,
  printedCards: 200,
  batchSize: 500,
  smsSegments: 2,
  customText: 1_000,
  remindersPerDay: 3,
  invitesPerDay: 3,
  plannedPerDay: 20,
  daysBefore: 60,
  daysAfter: 14,
  minutesAfterStart: 720,
  codeTries: 5,
  restoreDays: 30,
  jsonBytes: 2 * 1024 * 1024,
  imageBytes: 15 * 1024 * 1024,
  imagePixels: 16_000_000,
  jpegPixels: 52_000_000,
});

/** How long a message of each kind is worth sending. */
export const WAIT_HOURS = Object.freeze({ invite: 48, reminder: 6 });

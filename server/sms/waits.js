/** How long the outbox waits, in milliseconds. */
export const WAITS = Object.freeze({
  connect: 5_000,
  answer: 30_000,
  /** For the gateway to take a sign-in code, before its asker is told. The app gives up on a request after 20 s. */
  signInCode: 10_000,
  /** Between sweeps, and between looks for a gateway that takes no connections. */
  sweep: 2_000,
  /** Before a message tries a gateway whose calls end unknown. Each try doubles it. */
  firstPause: 10_000,
  longestPause: 300_000,
  /** For the gateway to come back, before a message fails. Nobody is watching a planned one, to resend it. */
  outage: 60_000,
  plannedOutage: 30 * 60_000,
});

/** A card's address as a host opens it, which does not mark the card as opened. */
export const hostView = (cardUrl) => `${cardUrl}?preview`;

/** An SMS → `[before, link, after]` around the link to this card, or null when it holds the link of an earlier one. */
export function splitAtCardLink(body, cardUrl) {
  // The server's address may have changed since, so the card is known by its key.
  const key = cardUrl.split('/').at(-1);
  return new RegExp(String.raw`^([^]*)(https?://\S+/c/${key})([^]*)$`).exec(body)?.slice(1) ?? null;
}

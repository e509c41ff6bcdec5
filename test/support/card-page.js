/** The address that a card's page, given as HTML, posts `action` to. */
export const addressOf = (action, page) =>
  new RegExp(`"([^"]*/${action}\\?[^"]*)"`).exec(page)[1].replaceAll('&amp;', '&');

/** Sets a page in type that is as wide as DejaVu. Every machine's monospace font has letters of the same width. */
export const inWideType = (page) => page.addStyleTag({ content: '* { font-family: monospace, monospace !important }' });

/** `length` characters of a long name. */
export const longText = (length) => 'Mwanamgeni '.repeat(length).slice(0, length);

/** Offers `text` to other apps, or copies it where the browser has no share sheet → `shared`, `copied` or `dismissed`. */
export async function shareText(text) {
  try {
    await (navigator.share ? navigator.share({ text }) : navigator.clipboard.writeText(text));
    return navigator.share ? 'shared' : 'copied';
  } catch (error) {
    if (error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}

/** Offers `text` to other apps, or copies it where the browser has no share sheet → how it was passed on. */
export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

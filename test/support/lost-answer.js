/** Has the next POST to `path` reach the server, and its answer go missing. */
export async function loseNextAnswer(page, path) {
  let isLost = false;
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      if (isLost || route.request().method() !== 'POST') return route.fallback();
      isLost = true;
      await route.fetch();
      await route.abort();
    },
  );
}

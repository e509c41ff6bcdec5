// A service worker for the rest of the site. It leads the bare address to the app with no network, as the server would.
self.addEventListener('fetch', (event) => {
  const { mode, url } = event.request;
  if (mode === 'navigate' && ['/', '/app'].includes(new URL(url).pathname))
    event.respondWith(Response.redirect('/app/'));
});

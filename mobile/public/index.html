<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        flex: 1;
        display: grid;
        place-content: center;
        text-align: center;
        color: #fff;
        background: #e11d48;
      }
      #splash strong {
        font-size: 38px;
      }
    </style>
  </head>
  <body>
    <!-- The app replaces this. On a poor signal its first download takes a while. -->
    <div id="root">
      <div id="splash">
        <strong>Karibu</strong>
        <p>Loading… <span lang="sw">Inapakia…</span></p>
        <noscript>Turn on JavaScript to use this app. <span lang="sw">Washa JavaScript ili kuitumia.</span></noscript>
      </div>
    </div>
  </body>
</html>

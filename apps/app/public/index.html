<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0A2540" />
    <meta name="description" content="Your logbook, your buddies and your next dive." />
    <title>Scuba Diving Social</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html, body, #root { height: 100%; margin: 0; }
      /* The splash, until the app covers it. */
      body { overflow: hidden; background: #0a2540 url("/icons/192.png") center / 128px no-repeat; color: #fff; }
      #root { display: flex; }
      * { scrollbar-width: thin; scrollbar-color: #85909a80 transparent; }
      /* Drawn inside, so that no clipping hides it, and in a teal that stands out on sand and on deep water. */
      :where(:focus-visible) { outline: 3px solid #12909c; outline-offset: -2px; }
    </style>
  </head>
  <body>
    <noscript>Scuba Diving Social needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

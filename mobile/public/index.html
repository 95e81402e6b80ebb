<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#00529B" />
    <meta name="color-scheme" content="light" />
    <meta name="description" content="Site audits that work without a connection." />
    <title>Site Audit</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The app scrolls its own lists, and a pull at the top must not reload the page. */
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app draws. */
      #root:empty {
        background: #00529b url('/icon-192.png') center / 160px no-repeat;
      }
    </style>
    <script src="/register-service-worker.js" defer></script>
  </head>
  <body>
    <noscript>Site Audit needs JavaScript. Allow it for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>

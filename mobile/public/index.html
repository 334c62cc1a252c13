<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f7f8f4, #0e1113);
      }
      #root {
        display: flex;
      }
      /* The lists keep their own place, and the browser must not move it a second time. */
      #root div {
        overflow-anchor: none;
      }
      /* A screen behind another keeps its layout, as on a phone, or its list would lose its place. */
      #root [aria-hidden='true'][style*='display: none'],
      #root [style*='z-index: -1'] > [aria-hidden='true'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F4F7FC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#081225" media="(prefers-color-scheme: dark)" />
    <meta name="referrer" content="no-referrer" />
    <!-- A browser's translator would send the page's text to its maker. -->
    <meta name="google" content="notranslate" />
    <title></title>
    <link rel="icon" type="image/svg+xml" />
    <script src="/icon.js"></script>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #f4f7fc;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      /* A screen under another. One under a sheet is inert instead, and still shows. */
      [aria-hidden='true']:not([inert]) [data-screen] {
        content-visibility: hidden;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #081225;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This page needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

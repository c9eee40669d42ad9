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
    <link rel="apple-touch-icon" />
    <link rel="manifest" />
    <script src="boot.js"></script>
    <link rel="preload" as="font" crossorigin href="fonts/Inter-Regular.woff2" />
    <link rel="preload" as="font" crossorigin href="fonts/Inter-SemiBold.woff2" />
    <link rel="preload" as="font" crossorigin href="fonts/Inter-Bold.woff2" />
    <link rel="preload" as="font" crossorigin href="fonts/Icons.woff2" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #f4f7fc;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      #starting {
        margin: auto;
        animation:
          appear 0.2s 0.3s backwards,
          turn 1s linear infinite;
      }
      @keyframes appear {
        from {
          opacity: 0.01;
        }
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
      #insecure,
      .insecure #root {
        display: none;
      }
      .insecure #insecure {
        display: block;
        max-width: 22rem;
        margin: auto;
        padding: 35vh 24px 0;
        font:
          1rem/1.4 system-ui,
          sans-serif;
        text-align: center;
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
    <p id="insecure" role="alert">
      <strong>HTTPS is needed</strong><br />
      This page works only at an address that starts with https://, or on localhost.
    </p>
    <div id="root">
      <svg id="starting" role="img" aria-label="Starting" width="32" height="32" fill="none">
        <path d="M16 2a14 14 0 1 1-14 14" stroke="#7f8ca6" stroke-width="3" stroke-linecap="round" />
      </svg>
    </div>
  </body>
</html>

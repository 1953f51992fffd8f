<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- At launch the app adds a second policy, which narrows connect-src and img-src to its own servers. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; base-uri 'none'; form-action 'none'; script-src 'self'; style-src 'self' 'unsafe-inline'; font-src 'self'; manifest-src 'self'; connect-src 'self' https:; img-src 'self' data: blob: https:; media-src https:"
    />
    <meta name="referrer" content="no-referrer" />
    <meta http-equiv="x-dns-prefetch-control" content="off" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background-color: #0b0f19;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Mitacho needs JavaScript. 観た帳を使うにはJavaScriptを有効にしてください。</noscript>
    <div id="root"></div>
  </body>
</html>

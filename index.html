<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Jetting simulator and setup log for the Dell’Orto VHSH 30 kart carburettor"
    />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      @import '/web/page.css';
    </style>
    <title>Spillo</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/web/main.ts"></script>
  </body>
</html>

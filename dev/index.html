<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/web/page.css" />
    <link rel="stylesheet" href="/dev/toolbar.css" />
    <title>Spillo with stand-ins</title>
  </head>
  <body>
    <div id="toolbar"></div>
    <div id="root"></div>
    <script type="module" src="/dev/main.tsx"></script>
  </body>
</html>

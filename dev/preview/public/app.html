<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ronda</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/app.css" />
    <script defer src="/appEntry.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
  </body>
</html>

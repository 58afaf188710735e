<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ronda preview</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
    <script defer src="/panelEntry.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Tactus</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"><p class="preview-message">Building Tactus…</p></div>
    <script src="/canvaskit/canvaskit.js"></script>
    <script src="/loadBundle.js"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Samewhere</title>
    <link rel="icon" href="./src/browser/appIcon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./src/browser/main.tsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ambervial</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="app"></main>
    <aside id="drawer" aria-label="Development"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/preview.css" />
    <title>TenseHop preview</title>
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel"></aside>
    <script type="module" src="./index.js"></script>
  </body>
</html>

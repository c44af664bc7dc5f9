<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Keyway</title>
    <link rel="icon" href="/icon.svg">
    <link rel="stylesheet" href="./page.css">
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel" aria-label="Simulator"></aside>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>

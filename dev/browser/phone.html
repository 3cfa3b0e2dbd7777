<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dosewren</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <main id="app"></main>
    <div id="system-bars" aria-hidden="true"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>

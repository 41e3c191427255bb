<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Liasse</title>
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true"></div>
    <div class="home-indicator"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>

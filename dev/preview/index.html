<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <link rel="icon" href="data:," />
    <title>Earshot preview</title>
  </head>
  <body>
    <div id="root"><p class="starting">Starting the phones…</p></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>

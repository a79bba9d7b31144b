<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8" />
    <title>Earshot</title>
    <link rel="stylesheet" href="./phonePage.css" />
    <style>
      .starting {
        margin: auto;
        color: #8a7e78;
        font: 14px sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"><p class="starting">Starting…</p></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>

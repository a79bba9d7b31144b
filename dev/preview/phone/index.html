<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8" />
    <title>Earshot</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      .starting {
        margin: auto;
        color: #8a7e78;
        font: 14px sans-serif;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"><p class="starting">Starting…</p></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>

<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Earshot scenes</title>
    <style>
      #status-bar {
        position: fixed;
        inset: 0 0 auto;
        z-index: 1;
        display: flex;
        justify-content: space-between;
        padding: 0 20px;
        color: white;
        font: 600 13px/28px Inter;
        pointer-events: none;
      }
      #status-bar span {
        font: 15px/28px MaterialIcons-Regular;
      }
      :focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true">
      9:41 <span>&#xe195;&#xe1a7;&#xe1a4;</span>
    </div>
    <script type="module" src="./main.js"></script>
  </body>
</html>

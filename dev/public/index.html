<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Leeway</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        display: flex;
        flex-direction: column;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
        overflow: hidden;
      }
      #controls {
        box-sizing: border-box;
        display: flex;
        align-items: center;
        gap: 6px;
        height: 32px;
        padding: 0 8px;
        overflow-x: auto;
        scrollbar-width: none;
        white-space: nowrap;
        background: #000;
        color: #ccc;
        font:
          12px system-ui,
          sans-serif;
      }
      #controls button {
        padding: 3px 8px;
        border: 1px solid #555;
        border-radius: 4px;
        background: none;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
      /* react-native-web ignores thumbColor for a switch that is on, and paints it green. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="controls" role="toolbar" aria-label="Preview controls"></div>
  </body>
</html>

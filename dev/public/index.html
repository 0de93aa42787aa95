<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Where it is installed, Inter stands in for a phone's system font. */
      #root :not([style*='ionicons'], [style*='material']) {
        font-family: Inter, system-ui, sans-serif !important;
      }
      input {
        outline: none;
        min-width: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Site Rotation</title>
    <!-- Inline, or a browser may ask for it again at each change of screen, offline too. `npm run icons` writes it. -->
    <link
      rel="icon"
      href="data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAACAAAAAgBAMAAACBVGfHAAAAMFBMVEUfemj////I3tqIuK4lfWxBjn9Vmoy2080xhXSjyMH0+Pjk7+18sqfU5eJsp5yRvrWobrp9AAAACXBIWXMAAAsTAAALEwEAmpwYAAAAqUlEQVQokWNgIBuwJaAJdO9AEygUR+XzCAoeQBHoEhRcgSLwUVBQHkVAUVBQCL+AoaCgMIKXk8DgJCioAudzrl3kwGKk7MDACnXtq4BuAzAjSgYiMJ2BvwDMSJSECNgysE8AM5hnQF1ZNysAxUrWajU0nxIDnn9hYGDIc4DzmUEeYRa8ABfgFhQMYOAVFIUL8AoKNjBwCm6BC/AJSjIwsFgiuSYGPRKoDAC5JBnjV0H/JQAAAABJRU5ErkJggg=="
    />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f2f8f6;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1513;
        }
      }
      #root {
        display: flex;
      }
      /* A browser scrolls a `hidden` box to show what takes the focus, which would lift a rising sheet too far. */
      [role='dialog'],
      [role='dialog'] > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <noscript>Site Rotation needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

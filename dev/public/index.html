<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Smidge</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        /* Otherwise dragging the divider to the right navigates back. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* expo-camera mirrors a webcam's preview, which a phone's back camera never does. */
      video {
        transform: none !important;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- After a transport error Firestore fetches a picture from Google. This keeps the page on loopback. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' data: blob: http://127.0.0.1:*"
    />
    <link rel="icon" href="data:," />
    <title>Daywick</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #f3f7ff;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A covered screen or tab keeps its layout, as on a phone. With none, a list takes every row to be in view. */
      [aria-hidden='true'][style*='display: none'],
      [style*='z-index: -1'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      #dev-controls {
        direction: ltr;
        position: fixed;
        z-index: 9;
        top: 0;
        right: 0;
        max-height: 100%;
        overflow: auto;
        box-sizing: border-box;
        padding: 2px 10px;
        border-bottom-left-radius: 10px;
        background: #222;
        color: #fff;
        font: 12px/1.6 system-ui;
      }
      #dev-controls label {
        display: grid;
        margin: 8px 0;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
      @media (min-width: 700px) {
        body {
          background: #80858f;
        }
        #root {
          width: 400px;
          margin: auto;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

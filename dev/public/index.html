<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dayleaf</title>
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
      /* As on a phone, a multiline field grows with its text, and the caret shows the focus. */
      textarea {
        field-sizing: content;
      }
      input,
      textarea {
        outline: none;
      }
      /* As on a phone, scroll bars take no space, and an unfocused tab is not drawn. */
      * {
        scrollbar-width: none;
      }
      [data-testid="tab-screen"][aria-hidden="true"] {
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dayleaf</title>
    <link
      rel="icon"
      href="data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAACAAAAAgCAYAAABzenr0AAADRUlEQVR4nMWXT0hUURTGz7UWpf1xI0UuMoSK0HKhG11EgZKbGqNQyEptNUFMoVEL09FaWCo5BE4bzTJILMw2ZQaCC22h0JggtZBsYRRutNJaFK/ve/byzfO9+adjP3hv7r1v3pzv3HPumXuVmMgqcyX/+rngEU1zsYtrNQmIUr3rNyT6Ah29s+jr/BOQWZJfJprc1kSS0Y0bMDiL26XxrlcdAtBfNK5pcg/NNUMpKacIxWn//WP+gybx9dwKPJ9dtzFpl8ooKfCKptViLC5sSdokpwqL5NPMF3k22I8RE0rVqYzi/DdoZuFaVQ5l58rhHFz4pIjRibdSXl+FJ0EEKEBDY0WkpmyT3TvTZW9auuTs24/rAEaDmZ75LEcunEErmJgE0GA2DNG7PTCamrIdo+HJLCnAPZioBNCz0kIXpjYPveiJWQA9vu6u0gVEyvuPkzKCuJciAQ1iEsC4tl1r1BMpUh6+eCr+J536e3zfIGoB9Ly7wR+x8W8L81Ltb9Qz3mqcRC3gMYxbf8QJGq/AMns3NWn7Hp/nViyFw8BRANewr9IrkcB4V9Rflq/z3/VccR1c7ilnxaYOOAvwVXn1ZRYOs/ErZ91BSWeGeXHzvh+tYBwFjHf1474EPeCa35yYhN4iZuPH4PUNeO9Etb9peSkGtgIYP8bRwFDP8faaJl0EY2rEnOPm79uRd+64LtRKRAIGRobE01yH1uIzijCMc4V0N7RixThXw4HRYfE0ecUOWwHEGgJjFgiNGt74KmuRsKEro6fZCyeG0VqOo4CXdzplB+qAGWscw8WdMHfsst/AUYBTRhsiIi1STNKRiTG07HEUQAN9mAU7+IOcnVBxJyzHrbhC4SiAnD9xWty4YoGzxNkKR0gBTlUtHLce3JXO5z1ohcdRgJEDLDZ9rwel4mixvv5DwYTjn9E09n+RYiuA//vtNY26cSaRseSY9dxyWWPPdc5aEY1hAwgoCIhoQTuNobYePbtPXnXrxSZ+qDHbbTnXNnczTKS4wm3534PJlCayFUNrhhKZw8EkDZ/cqfyHo1mCKhp/1N+rCyAUIZq0aHGeCRickwRVRuPosr8Ew4Hj+UUIcYklMVeOGoM1Hs9bzMfzP9+ke2AkZZqdAAAAAElFTkSuQmCC"
    />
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
      h1,
      input,
      textarea {
        outline: none;
      }
      /* As on a phone, scroll bars take no space, and an unfocused screen is not drawn. */
      * {
        scrollbar-width: none;
      }
      [data-testid="focus-scope"][aria-hidden="true"] {
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

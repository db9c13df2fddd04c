<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Hidamari</title>
    <style>
      :root {
        color-scheme: light dark;
        scrollbar-width: none;
      }
      * {
        scrollbar-width: none;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#fff5f7, #17121a);
      }
      #root {
        display: flex;
      }
      /* Phones draw no focus ring inside a text field; the app draws its own border. */
      input,
      textarea {
        outline: none;
      }
      /* On a phone a multiline input starts at one line and grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* react-native-web ignores `thumbColor` while a Switch is on or disabled. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* The safe area provider reads its insets from this element's padding. */
      body > div[style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
      #root.desktop {
        flex-direction: column;
        align-items: center;
        justify-content: center;
        gap: 12px;
        background: light-dark(#e7e3e8, #0d0a0f);
        font:
          14px system-ui,
          sans-serif;
      }
      .desktop iframe {
        width: 390px;
        height: min(844px, 100% - 64px);
        border: 0;
        border-radius: 44px;
        box-shadow:
          0 0 0 6px light-dark(#1f1a24, #3a303f),
          0 24px 60px #0003;
      }
      .desktop a {
        color: light-dark(#665d6b, #b9adb6);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8886 transparent;
      }
      /* What a view, a text and a sideways scroll view start from, for those drawn as bare elements. */
      .box {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        min-width: 0;
        box-sizing: border-box;
        border: 0 solid;
      }
      .words {
        color: inherit;
        text-decoration: none;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      .line {
        overflow: hidden;
        white-space: nowrap;
        text-overflow: ellipsis;
      }
      .sideways {
        display: flex;
        overflow-x: auto;
        outline-offset: -2px;
      }
      /* Beside a pointer, a row shows its menu button only while it is pointed at or focused. */
      @media (hover: hover) and (min-width: 720px) {
        .reveals:not(:hover, :focus-within) .revealed {
          opacity: 0;
        }
      }
      @keyframes rise {
        from {
          opacity: 0;
          transform: translateY(24px);
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        .rises {
          animation: rise 160ms ease-out;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

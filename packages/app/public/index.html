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
        /* Inter would draw "->" as an arrow and "2x3" with a multiplication sign. */
        font-variant-ligatures: no-contextual;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8886 transparent;
      }
      /* What views, pressables and texts start from, for those drawn as bare elements. */
      .box {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        min-width: 0;
        min-height: 0;
        box-sizing: border-box;
        border: 0 solid;
      }
      .target {
        margin: 0;
        padding: 0;
        align-items: stretch;
        background: none;
        color: inherit;
        font: inherit;
        text-align: inherit;
        text-decoration: none;
        cursor: pointer;
        touch-action: manipulation;
      }
      .target:disabled {
        cursor: default;
      }
      .words {
        margin: 0;
        color: inherit;
        font: inherit;
        text-decoration: none;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      .words[role="button"] {
        cursor: pointer;
      }
      /* A paragraph runs the way of its own script. */
      :where(:not(.words)) > .words {
        unicode-bidi: plaintext;
      }
      sub,
      sup {
        font-size: 0.75em;
        line-height: 0;
      }
      .line {
        max-width: 100%;
        overflow: hidden;
        white-space: nowrap;
        text-align: left;
        text-overflow: ellipsis;
      }
      .lines {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        max-width: 100%;
        overflow: hidden;
      }
      .lucide {
        flex-shrink: 0;
      }
      .sideways {
        display: flex;
        overflow-x: auto;
        outline-offset: -2px;
      }
      .stack {
        position: relative;
        flex: 1;
      }
      .screen {
        position: absolute;
        inset: 0;
        contain: strict;
      }
      /* A covered screen keeps its layout where the browser can, so that Back needs none. */
      .screen[aria-hidden="true"] {
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        .screen[aria-hidden="true"] {
          display: none;
        }
      }
      .overlay {
        position: absolute;
        inset: 0;
        isolation: isolate;
      }
      .overlay[inert] {
        opacity: 0;
      }
      .formula {
        display: inline-block;
        flex: none;
        max-width: 100%;
      }
      .formula[tabindex] {
        overflow: auto hidden;
      }
      .formula :is(span, svg) {
        display: block;
      }
      svg text {
        direction: ltr;
        font-variant-ligatures: none;
        text-rendering: geometricPrecision;
      }
      .picture {
        position: relative;
        display: inline-block;
        flex: none;
        max-width: 100%;
        overflow: hidden;
        padding: 0;
        border: 0;
        vertical-align: middle;
      }
      button.picture {
        cursor: zoom-in;
      }
      .bitmap {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        object-fit: contain;
      }
      .zoom-stage {
        position: absolute;
        inset: 0;
        overflow: hidden;
        touch-action: none;
        user-select: none;
      }
      .zoom-stage > * {
        position: absolute;
        cursor: grab;
      }
      .reading {
        display: flex;
        align-items: flex-start;
        justify-content: center;
        flex: 1;
        min-height: 0;
        overflow: hidden auto;
        outline-offset: -2px;
        will-change: scroll-position;
      }
      /* These take the focus only so that the keyboard goes on from them. */
      [role="main"] :is(div, span)[tabindex="-1"] {
        outline: none;
      }
      .even-list {
        flex: 1;
        overflow: hidden auto;
        overflow-anchor: none;
        outline-offset: -2px;
        contain: strict;
        will-change: scroll-position;
      }
      @keyframes spin {
        to {
          rotate: 1turn;
        }
      }
      .spinner {
        flex: none;
        box-sizing: border-box;
        width: 18px;
        height: 18px;
        margin: 1px;
        border: 2px solid #8884;
        border-top-color: currentColor;
        border-radius: 50%;
        animation: spin 750ms linear infinite;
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

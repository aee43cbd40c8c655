<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bogase</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
      }
      body {
        height: 100%;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      aside {
        display: none;
      }

      /* The transform makes the body contain fixed elements, so dialogs stay phone-sized too. */
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          background: #e2e8f0;
        }
        body {
          width: 360px;
          height: min(800px, 100vh);
          transform: translateZ(0);
          box-shadow: 0 8px 40px #0f172a40;
        }
      }

      @media (min-width: 900px) {
        aside {
          display: block;
          position: absolute;
          top: 0;
          left: 392px;
          width: 220px;
          color: #334155;
          font: 14px/1.5 sans-serif;
        }
      }
    </style>
    <script>
      // A browser rejects `play()` when the clip is stopped while it loads. expo-audio leaves that
      // rejection unhandled, and it would open the development error overlay.
      addEventListener('unhandledrejection', (event) => {
        if (event.reason?.name !== 'AbortError') return;
        event.preventDefault();
        event.stopImmediatePropagation();
      });

      // A mouse drag ends in a click. A swipe on a phone does not.
      const MAX_CLICK_DISTANCE = 10;
      let pressX = 0;
      addEventListener('pointerdown', (event) => (pressX = event.clientX), true);
      addEventListener(
        'click',
        (event) => {
          const isDrag =
            event.pointerType === 'mouse' && Math.abs(event.clientX - pressX) > MAX_CLICK_DISTANCE;
          if (isDrag) event.stopPropagation();
        },
        true,
      );
    </script>
  </head>
  <body>
    <div id="root"></div>
    <aside>
      <p><strong>Browser preview</strong></p>
      <p>Sample cards to upload are in <code>dev/samples/</code>.</p>
      <p><a href="/?sample-reports">Load sample reports</a></p>
    </aside>
  </body>
</html>

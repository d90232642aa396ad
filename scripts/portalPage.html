<!doctype html>
<!-- Shows the portal function's page, which Supabase's own domain serves as plain text. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src %SERVER_ORIGIN%; img-src %SERVER_ORIGIN% data:; script-src 'unsafe-inline'; style-src 'unsafe-inline'; base-uri %SERVER_ORIGIN%"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>A document from your contractor</title>
    <style>
      body {
        margin: 40vh 24px 0;
        color: #4c515b;
        background: #f2f2f7;
        font:
          16px/1.45 'Helvetica Neue',
          Roboto,
          Arial,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <main>
      <p id="status" role="status">Opening your document…</p>
      <noscript>Turn on JavaScript in this browser to see it.</noscript>
    </main>
    <script type="module">
      const portal = '%PORTAL_FUNCTION%';
      try {
        const response = await fetch(
          `${portal}?token=${encodeURIComponent(location.hash.slice(1))}`,
        );
        const page = await response.text();
        if (!page.startsWith('<!doctype html>')) throw new Error(`Status ${response.status}`);
        document.open();
        document.write(page.replace('<head>', `<head><base href="${portal}">`));
        document.close();
      } catch (error) {
        console.warn(error);
        document.getElementById('status').textContent =
          'This page did not load. Check your connection, then reload it.';
      }
      addEventListener('hashchange', () => location.reload());
    </script>
  </body>
</html>

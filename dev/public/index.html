<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Berm preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/frame.css" />
  </head>
  <body>
    <iframe title="Phone screen" src="/app" allow="fullscreen"></iframe>
    <aside id="device-panel">
      <p>Bundling the app. The first time takes about a minute.</p>
    </aside>
  </body>
</html>

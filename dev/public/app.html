<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Berm</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/leaflet.css" />
    <link rel="stylesheet" href="/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true">
      <span>9:41</span>
      <span class="icons">&#xF05A9;&#xF08BE;&#xF0079;</span>
    </div>
    <script src="/settings.js"></script>
    <!-- A module, because some packages use import.meta. -->
    <script
      type="module"
      src="/dev/preview.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>

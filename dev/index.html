<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daymark preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./shell/shell.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./shell/main.tsx"></script>
  </body>
</html>

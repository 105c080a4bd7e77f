<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#085CA7" />
    <title>Field Job</title>
    <link rel="icon" type="image/svg+xml" href="/icon.svg" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="preload" as="font" crossorigin href="/Roboto-Regular.ttf" />
    <link rel="preload" as="font" crossorigin href="/Roboto-Medium.ttf" />
    <link rel="preload" as="font" crossorigin href="/Roboto-Bold.ttf" />
    <link rel="preload" as="font" crossorigin href="/MaterialDesignIcons.ttf" />
    <link rel="stylesheet" href="/page.css" />
    <script defer src="/app.js"></script>
  </head>
  <body>
    <noscript>Field Job needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <title>Sign in to Daymark</title>
    <style>
      body { max-width: 360px; margin: 20vh auto; padding: 0 24px; font: 17px/1.5 system-ui, sans-serif; text-align: center; }
      a { display: block; margin: 28px 0; padding: 14px; border-radius: 28px; background: CanvasText; color: Canvas; font-weight: 600; text-decoration: none; }
    </style>
  </head>
  <body>
    <h1>Sign in to Daymark</h1>
    <a href="daymark://sign-in?token={{.}}">Open Daymark</a>
    <p>Is Daymark on another device? Type the code from the email there.</p>
  </body>
</html>

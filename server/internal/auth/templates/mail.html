<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 20px; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 420px; margin: 0 auto">
      <h1 style="font-size: 24px">Sign in to Daymark</h1>
      <p>On your phone or tablet, tap the button.</p>
      <p style="margin: 28px 0">
        <a href="{{.Link}}" style="padding: 14px 28px; border-radius: 24px; background: #1c1c1e; color: #fff; font-weight: 600; text-decoration: none">Open Daymark</a>
      </p>
      <p>Or type this code in the app:</p>
      <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">{{.Code}}</p>
      <p style="font-size: 14px; color: #666">It works once, for 15 minutes. If you didn’t ask to sign in, you can ignore this email.</p>
    </div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Open in Sheaf</title>
    <style nonce="{{ nonce }}">
      :root { color-scheme: light dark; --background: #eef3fa; --surface: #fff; --text: #102640; --text-secondary: #506582; --primary: #095ec2; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #07101b; --surface: #111e2e; --text: #f1f6fc; --text-secondary: #aabfd5; --primary: #1866ce; }
      }
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
      main { max-width: 22rem; margin: 12px; padding: 28px 24px; border-radius: 20px; background: var(--surface); }
      h1 { margin: 16px 0 8px; font-size: 1.5rem; font-weight: 800; letter-spacing: -0.45px; line-height: 1.3; }
      p { margin: 0; color: var(--text-secondary); }
      a { display: block; margin: 20px 0; padding: 12px; border-radius: 14px; background: var(--primary); color: #fff; font-weight: 600; text-align: center; text-decoration: none; }
      .note { font-size: 0.875rem; }
    </style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 64 64" aria-hidden="true">
        <rect width="64" height="64" rx="16" fill="#095ec2" />
        <g fill="#fff">
          <rect x="20" y="16" width="24" height="31" rx="4" opacity=".35" transform="rotate(-22 32 50)" />
          <rect x="20" y="16" width="24" height="31" rx="4" opacity=".6" transform="rotate(-6 32 50)" />
          <rect x="20" y="16" width="24" height="31" rx="4" transform="rotate(11 32 50)" />
        </g>
        <path d="M26 25h12M26 31h12M26 37h7" stroke="#095ec2" stroke-width="2.4" stroke-linecap="round" transform="rotate(11 32 50)" />
      </svg>
      <h1>This link opens in Sheaf</h1>
      <p>Open it on a phone that has the Sheaf app, and sign in with your work email.</p>
      <a href="{{ app_url }}">Open in Sheaf</a>
      <p class="note">It works for members and partners of the company. If you are neither, ask the sender for a share link.</p>
    </main>
  </body>
</html>

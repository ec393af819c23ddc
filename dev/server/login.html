<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Test provider</title>
    <style>
      body {
        font:
          17px/1.4 system-ui,
          sans-serif;
        margin: 48px auto;
        max-width: 360px;
        padding: 0 24px;
      }
      input,
      button {
        border-radius: 12px;
        box-sizing: border-box;
        font: inherit;
        margin: 6px 0 16px;
        padding: 12px 16px;
        width: 100%;
      }
      input {
        border: 1px solid gray;
      }
      button {
        background: #1565c0;
        border: 0;
        color: white;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <h1>Test provider</h1>
    <p>For development only. Any address signs in, without a password.</p>
    <form method="post">
      <label for="email">E-mail</label>
      <input id="email" name="email" type="email" autocapitalize="none" autofocus required />
      <button>Continue</button>
    </form>
  </body>
</html>

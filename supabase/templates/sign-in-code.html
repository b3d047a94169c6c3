<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <title>Калач</title>
  </head>
  <body style="margin: 0; padding: 24px; font-family: Arial, sans-serif; color: #222">
    <h1 style="font-size: 22px">Калач · Kalach</h1>
    <p>Введите этот код в приложении.<br /><span lang="en">Enter this code in the app.</span></p>
    <p style="font-size: 36px; font-weight: bold; letter-spacing: 6px">{{ .Token }}</p>
    <p style="color: #555">
      Код действует 15 минут. Если вы его не запрашивали, просто удалите письмо.<br />
      <span lang="en"
        >It is valid for 15 minutes. If you did not ask for it, ignore this mail.</span
      >
    </p>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#eef3fa;color:#102640;font:16px/25px -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <div style="max-width:520px;margin:0 auto">
      <p style="margin:0 8px 12px;font-size:21px;font-weight:800;color:#095ec2">Sheaf</p>
      <div style="padding:24px;background:#ffffff;border-radius:20px">{% block content %}{% endblock %}</div>
      <p style="margin:12px 8px 0;font-size:13px;line-height:18px;color:#506582">{% block footer %}{% endblock %}</p>
    </div>
  </body>
</html>

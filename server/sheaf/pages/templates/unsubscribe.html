{% extends "notice.html" %}
{% block title %}{{ {"confirm": "Stop activity emails?", "done": "You’re unsubscribed", "invalid": "This link doesn’t work"}[state] }}{% endblock %}
{% block content %}
{% if state == "confirm" %}
<p>You’ll still see your activity and reminders on Home in the Sheaf app, and you’ll still get sign-in codes.</p>
<form method="post"><button class="button" type="submit">Unsubscribe</button></form>
{% elif state == "done" %}
<p>You won’t get activity emails from this company. To turn them on again, open Notifications under Profile in the Sheaf app.</p>
{% else %}
<p>To stop activity emails, open Notifications under Profile in the Sheaf app.</p>
{% endif %}
{% endblock %}

{% extends "notice.html" %}
{% from "icons.html" import icon %}
{% from "share_parts.html" import local_time, name_field %}
{% block title %}A document was shared with you{% endblock %}
{% block head %}<script type="module" src="/static/share_times.js"></script>{% endblock %}
{% block content %}
<p>You don’t need an account to read it.</p>
<ul class="notice-facts">
  <li>{{ icon("device") }}<span>The link opens on a limited number of devices. Use the browser you want to come back to.</span></li>
  <li>{{ icon("eye") }}<span>The sender sees when you open it, on what kind of device, and how far you read.</span></li>
  <li>{{ icon("clock") }}<span>Available until {{ local_time(expires_at, "minute") }}.</span></li>
</ul>
<form method="post">
  {{ name_field("") }}
  <button class="button">Open document</button>
</form>
{% endblock %}

{% extends "notice.html" %}
{% block title %}This link opens in Sheaf{% endblock %}
{% block content %}
<p>Open it on a phone that has the Sheaf app, and sign in with your work email.</p>
<p>It works for the company’s members and partners. If you are neither, ask the sender for a share link.</p>
<a class="button" href="{{ app_url }}">Open in Sheaf</a>
{% endblock %}

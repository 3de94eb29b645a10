{% extends "notice.html" %}
{% from "icons.html" import icon %}
{% block title %}Allow cookies to open this document{% endblock %}
{% block symbol %}<span class="notice-symbol warning">{{ icon("device") }}</span>{% endblock %}
{% block content %}
<p>One cookie lets the link recognize this device when you come back. This attempt didn’t count toward the link’s limit.</p>
<a class="button secondary" href="/s/{{ token }}">Try again</a>
{% endblock %}

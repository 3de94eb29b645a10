{% extends "notice.html" %}
{% from "icons.html" import icon %}
{% block title %}This link is no longer available.{% endblock %}
{% block symbol %}<span class="notice-symbol">{{ icon("link-off") }}</span>{% endblock %}
{% block content %}
<p>If you still need the document, ask the sender for a new link.</p>
{% endblock %}

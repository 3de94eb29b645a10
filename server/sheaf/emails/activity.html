{% extends "layout.html" %}
{% block content %}
{% for entry in entries %}
<div{% if not loop.first %} style="margin-top:16px;padding-top:16px;border-top:1px solid #dde6f2"{% endif %}>
  <p style="margin:0">{% for part in entry.item.text_parts %}{% if part.is_strong %}<strong>{{ part.text }}</strong>{% else %}{{ part.text }}{% endif %}{% endfor %}</p>
  {% if entry.item.quote %}
  <p style="margin:6px 0;padding-left:10px;border-left:3px solid #9cc3f5;color:#506582">{{ entry.item.quote }}</p>
  {% endif %}
  <p style="margin:2px 0 0;font-size:14px;color:#506582">{{ entry.facts }}</p>
  {% if entry.url %}
  <p style="margin:6px 0 0"><a href="{{ entry.url }}" style="color:#095ec2;font-weight:600;text-decoration:none">Open in Sheaf</a></p>
  {% endif %}
</div>
{% endfor %}
{% if unlisted_count %}
<p style="margin:16px 0 0;color:#506582">And {{ unlisted_count }} more on Home in the Sheaf app.</p>
{% endif %}
{% endblock %}
{% block footer %}You get this email for unread activity in {{ company_name }}. Change how you hear about it under Reminders in the app, or <a href="{{ unsubscribe_url }}" style="color:#506582">unsubscribe</a>.{% endblock %}

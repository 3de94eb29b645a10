{% extends "notice.html" %}
{% from "icons.html" import icon %}
{% block title %}This link has reached its limit{% endblock %}
{% block symbol %}<span class="notice-symbol warning">{{ icon("blocked") }}</span>{% endblock %}
{% block content %}
<p>
  The sender allowed it to open on
  {{ "one device, and another device has" if max_openers == 1 else max_openers ~ " devices, and that many have" }}
  already opened it.
</p>
<ul class="notice-facts">
  <li>{{ icon("device") }}<span>If you opened it before, go back to that browser.</span></li>
  <li>{{ icon("eye") }}<span>Otherwise, ask the sender to raise the limit, then try again.</span></li>
</ul>
<form method="post">
  <input type="hidden" name="name" value="{{ name }}" />
  <button class="button secondary">Try again</button>
</form>
{% endblock %}

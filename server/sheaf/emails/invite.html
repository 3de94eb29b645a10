{% extends "layout.html" %}
{% block content %}
<p style="margin:0"><strong>{{ inviter_name }}</strong> invited you to {{ "work with" if is_partner else "join" }} <strong>{{ company_name }}</strong> on Sheaf, where the company keeps its documents.</p>
<ol style="margin:16px 0 0;padding-left:24px">
  <li>Install the Sheaf app on your phone.</li>
  <li>Sign in with <strong>{{ email }}</strong>.</li>
  <li>Tap Join next to {{ company_name }}.</li>
</ol>
{% endblock %}
{% block footer %}The invite works for 14 days, and only for this address.{% endblock %}

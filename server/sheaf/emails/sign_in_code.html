{% extends "layout.html" %}
{% block content %}
<p style="margin:0">Enter this code in Sheaf to sign in. It works once, for 10 minutes.</p>
<p style="margin:16px 0 0;font-size:32px;line-height:40px;font-weight:800;letter-spacing:6px">{{ code }}</p>
{% endblock %}
{% block footer %}If you didn’t ask for it, you can ignore this email.{% endblock %}

{% extends "layout.html" %}
{% block content %}
<p style="margin:0"><strong>{{ previous_owner_name }}</strong> made you the Owner of <strong>{{ company_name }}</strong> on Sheaf.</p>
<p style="margin:16px 0 0">You now manage every folder and document, and can read every work record. Everyone keeps their access.</p>
{% endblock %}
{% block footer %}To pass the company on, open a colleague under Profile, Company, and choose Transfer ownership.{% endblock %}

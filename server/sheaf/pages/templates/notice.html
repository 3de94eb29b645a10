{# A centered card. A page fills the blocks `title` and `content`, and may replace `symbol`. #}
{% extends "layout.html" %}
{% block body %}
<main class="notice">
  <div class="notice-card">
    {% block symbol %}<img class="notice-mark" src="/static/mark.svg" alt="" />{% endblock %}
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </div>
  <p class="notice-brand">Sheaf</p>
</main>
{% endblock %}

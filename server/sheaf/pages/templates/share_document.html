{% extends "layout.html" %}
{% from "icons.html" import icon %}
{% from "share_parts.html" import local_time, name_field, watermark %}
{% set version_number = visit.version.number %}
{% set opener = visit.opener %}
{% set confirmed_version = opener.confirmed_version if opener else none %}
{% set is_read = opener and opener.read_version == version_number %}
{% set is_confirmed = confirmed_version == version_number %}
{% set has_content = content.kind not in ("processing", "none") %}
{% set can_mark = opener and has_content %}
{% block title %}{{ visit.document.title }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/share.css" />
<link rel="stylesheet" href="/static/share_text.css" />
<script type="module" src="/static/share_times.js"></script>
<script type="module" src="/static/share.js"></script>
{% endblock %}
{% block body %}
<div class="viewer" id="viewer" data-token="{{ token }}" data-version="{{ version_number }}" data-kind="{{ content.kind }}">
  <header class="viewer-header">
    <img src="/static/mark.svg" alt="" width="40" height="40" />
    <div>
      <h1 dir="auto">{{ visit.document.title }}</h1>
      <p>From <bdi>{{ visit.company_name }}</bdi> · Version {{ version_number }} · Until {{ local_time(visit.share.expires_at, "day") }}</p>
    </div>
  </header>
  <main>
    {% include "share_content.html" %}
  </main>
  <footer class="viewer-footer">
    <div role="status">
      <p class="banner" id="new-version" hidden>
        The sender has updated this document. <a href="/s/{{ token }}">Show the new version</a>
      </p>
      <p class="viewer-hint" id="hint">
        {%- if is_confirmed -%}
        You confirmed this version.
        {%- elif confirmed_version -%}
        You confirmed version {{ confirmed_version }}. The document has changed since.
        {%- elif visit.share.require_confirm and has_content -%}
        The sender asks you to confirm this document.
        {%- endif -%}
      </p>
    </div>
    <p class="viewer-hint error" id="mark-error" role="alert"></p>
    <noscript><p class="viewer-hint">Turn on JavaScript to mark or confirm this document.</p></noscript>
    <div class="viewer-actions">
      <button class="button secondary" id="read-button" {{ "disabled" if not can_mark }} aria-disabled="{{ 'true' if is_read else 'false' }}">
        {{ icon("eye") }}<span>{{ "Marked as read" if is_read else "Mark as read" }}</span>
      </button>
      <button class="button" id="confirm-button" {{ "disabled" if not can_mark }} aria-disabled="{{ 'true' if is_confirmed else 'false' }}">
        {{ icon("confirm") }}<span>{{ "Confirmed" if is_confirmed else "Confirm" }}</span>
      </button>
    </div>
  </footer>
</div>
<dialog id="confirm-dialog" aria-labelledby="confirm-title">
  <form method="dialog">
    {# Focus on the name field would raise a phone's keyboard over the dialog. #}
    <h2 id="confirm-title" tabindex="-1" autofocus>Confirm this document?</h2>
    <p>The sender is told that you confirmed version&nbsp;{{ version_number }}. You can’t take it back.</p>
    {{ name_field(opener.recipient_name or "" if opener else "") }}
    <div class="viewer-actions">
      <button class="button secondary" type="button" id="cancel-button">Cancel</button>
      <button class="button">Confirm version {{ version_number }}</button>
    </div>
  </form>
</dialog>
{% endblock %}

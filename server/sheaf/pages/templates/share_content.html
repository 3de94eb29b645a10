{% set version_path = "/s/" ~ token ~ "/versions/" ~ version_number %}
{% if content.kind == "pages" %}
{% for page in content.pages %}
<figure class="page" data-page="{{ loop.index }}">
  <img src="{{ version_path }}/pages/{{ loop.index }}" width="{{ page.width | round | int }}" height="{{ page.height | round | int }}" alt="Page {{ loop.index }} of {{ loop.length }}" loading="{{ 'eager' if loop.first else 'lazy' }}" />
  <div class="page-error" hidden>
    <p>Page {{ loop.index }} didn’t load.</p>
    <button class="button secondary">Try again</button>
  </div>
  <figcaption aria-hidden="true">Page {{ loop.index }} of {{ loop.length }}</figcaption>
</figure>
{% endfor %}
{% elif content.kind in ("richtext", "text", "video") %}
<div class="sheet {{ content.kind }}">
  {# An article scrolls sideways when it overflows, so the keyboard must reach it. #}
  {% if content.kind == "richtext" %}
  {# Sanitized when the version was saved. #}
  <article tabindex="0">{{ content.body | safe }}</article>
  {% elif content.kind == "text" %}
  <article tabindex="0">{{ content.body }}</article>
  {% else %}
  {# Full screen and picture-in-picture would show the video without the watermark. #}
  <video src="{{ version_path }}/video" controls playsinline preload="metadata" controlslist="nodownload nofullscreen noremoteplayback" disablepictureinpicture disableremoteplayback></video>
  {% endif %}
  {{ watermark(visit.share.watermark, visit.watermark_time, watermark_tile_width) }}
</div>
{% if content.kind == "video" %}
<p class="banner" id="video-error" role="alert" hidden>This browser can’t play the video. Reload the page, or ask the sender for an MP4 version.</p>
{% elif content.is_truncated %}
<p class="banner">This file is very long, so only its beginning is shown.</p>
{% endif %}
{% else %}
<div class="notice-card">
  {% if content.kind == "processing" %}
  <span class="notice-symbol">{{ icon("clock") }}</span>
  <h2>Preparing the document</h2>
  <p>It will appear here in a moment.</p>
  {% else %}
  <span class="notice-symbol">{{ icon("file") }}</span>
  <h2>This file has no preview</h2>
  {% if content.kind == "download" %}
  <p>You can download it. The sender sees that you did.</p>
  <a class="button secondary" href="{{ version_path }}/download">{{ icon("download") }}Download</a>
  {% else %}
  <p>Ask the sender to share it in another format, such as PDF.</p>
  {% endif %}
  {% endif %}
</div>
{% endif %}

{# share_times.js rewrites each time in the reader's own time zone. #}
{% macro local_time(value, precision) -%}
<time datetime="{{ value.isoformat() }}" data-precision="{{ precision }}">{{ value.day }} {{ value.strftime("%b %Y, %H:%M") }} UTC</time>
{%- endmacro %}

{% macro name_field(value) -%}
<label class="field">
  Your name (optional)
  <input name="name" value="{{ value }}" maxlength="80" autocomplete="name" dir="auto" />
</label>
{%- endmacro %}

{% macro watermark(label, time, tile_width) -%}
{# The left-to-right mark keeps the date in order after a right-to-left label. #}
{% set text %}{{ label }}&lrm; · {{ time }}{% endset %}
<svg class="watermark" aria-hidden="true">
  <pattern id="watermark-tile" width="{{ tile_width }}" height="180" patternUnits="userSpaceOnUse" patternTransform="rotate(-28)">
    <text x="0" y="40">{{ text }}</text>
    {# The second row is offset by half a tile, so it wraps around the tile's edge. #}
    <text x="{{ tile_width / 2 }}" y="130">{{ text }}</text>
    <text x="{{ -tile_width / 2 }}" y="130">{{ text }}</text>
  </pattern>
  <rect width="100%" height="100%" fill="url(#watermark-tile)" />
</svg>
{%- endmacro %}

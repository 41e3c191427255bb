{% macro render_icon(name) %}
<svg viewBox="0 0 24 24" aria-hidden="true">
  {% if name == "check" %}
  <path d="M5 12.5l4.5 4.5L19 7.5" />
  {% elif name == "clock" %}
  <circle cx="12" cy="12" r="9" /><path d="M12 7v5l3 2" />
  {% elif name == "lock" %}
  <rect x="4.5" y="10.5" width="15" height="10" rx="2" /><path d="M8 10.5V7.5a4 4 0 0 1 8 0v3" />
  {% elif name == "download" %}
  <path d="M12 4v11M7.5 10.5L12 15l4.5-4.5M4.5 15.5v2.5a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-2.5" />
  {% elif name == "eye" %}
  <path d="M2.5 12S6 5.5 12 5.5s9.5 6.5 9.5 6.5S18 18.5 12 18.5S2.5 12 2.5 12z" /><circle cx="12" cy="12" r="2.75" />
  {% elif name == "file" %}
  <path d="M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zM14 3v5h5M9 13h6M9 17h4" />
  {% endif %}
</svg>
{% endmacro %}

{% macro render_icon_tile(name, tone="primary") %}
<div class="icon-tile {{ tone }}">{{ render_icon(name) }}</div>
{% endmacro %}

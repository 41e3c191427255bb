{% macro render_icon_tile(name, tone="primary") %}
<div class="icon-tile {{ tone }}">
  <svg viewBox="0 0 24 24" aria-hidden="true">
    {% if name == "check" %}
    <path d="M5 12.5l4.5 4.5L19 7.5" />
    {% elif name == "clock" %}
    <circle cx="12" cy="12" r="9" /><path d="M12 7v5l3 2" />
    {% elif name == "lock" %}
    <rect x="4.5" y="10.5" width="15" height="10" rx="2" /><path d="M8 10.5V7.5a4 4 0 0 1 8 0v3" />
    {% endif %}
  </svg>
</div>
{% endmacro %}

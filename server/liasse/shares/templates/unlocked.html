{% extends "shares/templates/base.html" %}
{% from "web/templates/icons.html" import render_icon %}
{% block title %}{{ headline }}{% endblock %}
{% block heading %}
<div class="hero">
  {{ super() }}
  <p class="expiry">{{ render_icon("clock") }}{{ expiry }}</p>
</div>
{% endblock %}

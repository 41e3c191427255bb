{% extends "web/templates/page.html" %}
{% from "web/templates/icons.html" import render_icon_tile %}
{% block icon %}{{ render_icon_tile("clock", "warning") }}{% endblock %}
{% block title %}{{ select_text(fr="Liasse est indisponible pour le moment", en="Liasse is briefly unavailable") }}{% endblock %}
{% block content %}
<p>{{ select_text(fr="Rouvrez votre lien dans quelques minutes.", en="Open your link again in a few minutes.") }}</p>
{% endblock %}

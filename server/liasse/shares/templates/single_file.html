{% extends "shares/templates/unlocked.html" %}
{% from "web/templates/icons.html" import render_icon %}
{% block content %}
{% set file = files[0] %}
{% set file_path = share_path ~ "/files/" ~ file.document.id %}
<div class="single-file">{% include "shares/templates/file_summary.html" %}</div>
<a class="button" href="{{ file_path }}/download">{{ render_icon("download") }}{{ select_text(fr="Télécharger", en="Download") }}</a>
<a class="button secondary" href="{{ file_path }}">{{ render_icon("eye") }}{{ select_text(fr="Voir", en="View") }}</a>
{% endblock %}

{% extends "shares/templates/base.html" %}
{% from "web/templates/icons.html" import render_icon_tile %}
{% block icon %}{{ render_icon_tile("file", "warning") }}{% endblock %}
{% block title %}{{ select_text(fr="Ce fichier n’est pas disponible", en="This file is not available") }}{% endblock %}
{% block content %}
<p>
  {{ select_text(
    fr="Il a été retiré du partage ou est illisible. Demandez à l’expéditeur de vous le renvoyer.",
    en="It was removed from the share or cannot be read. Ask the sender to share it again.",
  ) }}
</p>
<a class="button" href="{{ share_path }}">{{ select_text(fr="Revenir aux documents", en="Back to the documents") }}</a>
{% endblock %}

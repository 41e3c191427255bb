{% extends "shares/templates/base.html" %}
{% from "web/templates/icons.html" import render_icon_tile %}
{% block icon %}{{ render_icon_tile("clock", "warning") }}{% endblock %}
{% block title %}{{ select_text(fr="Ce partage n’est plus disponible", en="This share is no longer available") }}{% endblock %}
{% block content %}
<p>
  {{ select_text(
    fr="Le lien a expiré, a été désactivé ou est incomplet. Demandez-en un nouveau à l’expéditeur.",
    en="The link has expired, was closed or is incomplete. Ask the sender for a new one.",
  ) }}
</p>
{% endblock %}

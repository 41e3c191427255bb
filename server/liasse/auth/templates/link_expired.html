{% extends "auth/templates/outcome.html" %}
{% from "web/templates/icons.html" import render_icon_tile %}
{% block icon %}{{ render_icon_tile("clock", "warning") }}{% endblock %}
{% block title %}{{ select_text(fr="Ce lien n’est plus valable", en="This link no longer works") }}{% endblock %}
{% block message %}
{{ select_text(
  fr="Il a expiré, a déjà servi ou a été remplacé. Demandez-en un nouveau depuis l’application.",
  en="It has expired, was already used or was replaced. Ask for a new one from the app.",
) }}
{% endblock %}

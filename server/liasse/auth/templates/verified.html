{% extends "auth/templates/outcome.html" %}
{% from "web/templates/icons.html" import render_icon_tile %}
{% block icon %}{{ render_icon_tile("check", "success") }}{% endblock %}
{% block title %}{{ select_text(fr="Votre adresse est confirmée", en="Your address is confirmed") }}{% endblock %}
{% block message %}
{{ select_text(
  fr="Votre coffre-fort est prêt. Retournez dans l’application, sur votre téléphone, pour continuer.",
  en="Your safe is ready. Go back to the app on your phone to continue.",
) }}
{% endblock %}

{% extends "auth/templates/outcome.html" %}
{% from "web/templates/icons.html" import render_icon_tile %}
{% block icon %}{{ render_icon_tile("check", "success") }}{% endblock %}
{% block title %}{{ select_text(fr="Votre mot de passe a été modifié", en="Your password has been changed") }}{% endblock %}
{% block message %}
{{ select_text(
  fr="Tous vos appareils ont été déconnectés. Connectez-vous avec votre nouveau mot de passe.",
  en="All your devices were signed out. Sign in with your new password.",
) }}
{% endblock %}

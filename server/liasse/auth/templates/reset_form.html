{% extends "web/templates/page.html" %}
{% from "web/templates/icons.html" import render_icon_tile %}
{% block icon %}{{ render_icon_tile("lock") }}{% endblock %}
{% block title %}{{ select_text(fr="Choisissez un nouveau mot de passe", en="Choose a new password") }}{% endblock %}
{% block content %}
<p>{{ select_text(fr="Vos documents restent dans votre coffre.", en="Your documents stay in your safe.") }}</p>
<form method="post" action="/auth/reset-password">
  <input type="hidden" name="token" value="{{ token }}" />
  <label for="password">{{ select_text(fr="Nouveau mot de passe", en="New password") }}</label>
  <input
    id="password"
    name="password"
    type="password"
    autocomplete="new-password"
    minlength="{{ min_length }}"
    required
    aria-invalid="{{ is_invalid | lower }}"
    aria-describedby="password-hint"
  />
  <p id="password-hint" class="caption{{ ' error' if is_invalid }}">
    {{ select_text(fr="De %d à %d caractères.", en="%d to %d characters.") | format(min_length, max_length) }}
  </p>
  <button class="button">{{ select_text(fr="Enregistrer le mot de passe", en="Save password") }}</button>
</form>
{% endblock %}

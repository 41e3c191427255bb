{% extends "shares/templates/base.html" %}
{% from "web/templates/icons.html" import render_icon_tile %}
{% block icon %}{{ render_icon_tile("lock") }}{% endblock %}
{% block title %}{{ select_text(fr="Ce partage est protégé", en="This share is protected") }}{% endblock %}
{% block content %}
{% set attempt_count = visit.remaining_attempt_count %}
{% set is_invalid = is_wrong or is_malformed %}
<p>
  {{ select_text(
    fr="Saisissez le code que l’expéditeur vous a transmis séparément.",
    en="Enter the code that the sender gave you separately.",
  ) }}
</p>
<form method="post" action="{{ visit.path }}/unlock">
  <label for="code">{{ select_text(fr="Code de sécurité", en="Security code") }}</label>
  <input
    id="code"
    class="code"
    name="code"
    inputmode="numeric"
    autocomplete="one-time-code"
    spellcheck="false"
    required
    autofocus
    aria-invalid="{{ is_invalid | lower }}"
    aria-describedby="code-hint"
  />
  <p id="code-hint" {% if is_invalid %}class="caption error" role="alert"{% else %}class="caption"{% endif %}>
    {% if is_wrong %}
    {{ select_text(fr="Ce code est incorrect.", en="That code is wrong.") }}
    {% else %}
    {{ select_text(fr="Le code comporte 4 à 8 chiffres.", en="The code has 4 to 8 digits.") }}
    {% endif %}
    {% if attempt_count == 1 %}
    {{ select_text(fr="Il reste 1 essai avant la fermeture du partage.", en="1 attempt left before this share is closed.") }}
    {% elif visit.share.failed_code_count %}
    {{ select_text(fr="Il reste %d essais.", en="%d attempts left.") | format(attempt_count) }}
    {% endif %}
  </p>
  <button class="button">{{ select_text(fr="Ouvrir", en="Open") }}</button>
</form>
{% endblock %}

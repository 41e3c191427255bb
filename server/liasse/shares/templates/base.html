{% extends "web/templates/page.html" %}
{% block head %}<link rel="stylesheet" href="/assets/share.css" />{% endblock %}

{% extends "web/templates/page.html" %}
{% block content %}
<p>{% block message %}{% endblock %}</p>
<a class="button" href="liasse://sign-in">{{ select_text(fr="Ouvrir Liasse", en="Open Liasse") }}</a>
{% endblock %}

<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex, nofollow" />
    <title>{% block title %}{% endblock %} · Liasse</title>
    <link rel="icon" href="/assets/logo.svg" />
    <link rel="stylesheet" href="/assets/tokens.css" />
    <link rel="stylesheet" href="/assets/page.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="brand"><img src="/assets/logo.svg" alt="" width="36" height="36" />Liasse</header>
    <main class="card">
      {% block heading %}
      {% block icon %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      {% endblock %}
      {% block content %}{% endblock %}
    </main>
    <footer class="caption">
      {{ select_text(fr="Le coffre-fort de vos papiers, hébergé en France.", en="The safe for your papers, hosted in France.") }}
    </footer>
  </body>
</html>

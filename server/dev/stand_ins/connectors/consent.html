<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ organization.name }}</title>
    <style>
      body {
        margin: 0;
        padding: 32px 24px;
        font:
          16px/1.5 system-ui,
          sans-serif;
        color: #1f2933;
        background: #fff;
      }
      h1 {
        margin: 0 0 16px;
        font-size: 24px;
      }
      a {
        display: block;
        margin-top: 12px;
        padding: 12px;
        border: 1px solid;
        border-radius: 6px;
        color: #1f2933;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      a.primary {
        margin-top: 28px;
        color: #fff;
        background: #1f2933;
      }
      small {
        display: block;
        margin-top: 24px;
        color: #52606d;
      }
    </style>
  </head>
  <body>
    <h1>{{ organization.name }}</h1>
    <p>
      {% if is_bank %} {{ select_text(fr="Liasse demande à consulter vos comptes et leurs soldes
      pendant 180 jours.", en="Liasse is asking to read your accounts and their balances for 180
      days.") }} {% else %} {{ select_text(fr="Liasse demande à télécharger vos documents.",
      en="Liasse is asking to download your documents.") }} {% endif %}
    </p>
    <a class="primary" href="{{ allow_url }}">{{ select_text(fr="Autoriser", en="Allow") }}</a>
    <a href="{{ deny_url }}">{{ select_text(fr="Refuser", en="Deny") }}</a>
    {% if is_bank %}
    <a href="test-bank://confirm"
      >{{ select_text(fr="Valider dans l’appli", en="Confirm in the app") }}</a
    >
    {% endif %}
    <small
      >{{ select_text(fr="Page de test, sans lien avec cet organisme.", en="A test page, unrelated
      to this organization.") }}</small
    >
  </body>
</html>

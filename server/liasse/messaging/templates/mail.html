{#- Mail clients drop style sheets, CSS variables and remote images, so styles are inline. -#}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f7f8fb; color: #0f172a; font-family: Inter, -apple-system, 'Segoe UI', Helvetica, Arial, sans-serif">
    <div role="main" style="max-width: 480px; margin: 0 auto">
      <p style="margin: 0 0 20px; color: #2745d6; font-size: 24px; font-weight: 800; letter-spacing: -0.5px">Liasse<span style="color: #ffb938" aria-hidden="true">.</span></p>
      <div style="padding: 28px 24px; border: 1px solid #e2e7ef; border-radius: 16px; background: #ffffff; overflow-wrap: anywhere">
        <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px">{{ content.subject }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin: 0 0 12px; font-size: 16px; line-height: 24px">{{ paragraph }}</p>
        {% endfor %}
        <a href="{{ content.action_url }}" style="display: block; margin: 24px 0; padding: 15px 16px; border-radius: 12px; background: #2745d6; color: #ffffff; font-size: 16px; font-weight: 600; line-height: 22px; text-align: center; text-decoration: none">{{ content.action_label }}</a>
        <p style="margin: 0; color: #5b687c; font-size: 13px; line-height: 18px">{{ content.footnote }}</p>
      </div>
      <p style="margin: 20px 0 0; color: #5b687c; font-size: 13px; line-height: 18px">
        {{ select_text(fr="Liasse, le coffre-fort de vos papiers, hébergé en France.", en="Liasse, the safe for your papers, hosted in France.") }}
      </p>
    </div>
  </body>
</html>

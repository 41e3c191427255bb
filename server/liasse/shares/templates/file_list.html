{% extends "shares/templates/unlocked.html" %}
{% from "web/templates/icons.html" import render_icon %}
{% block content %}
<ul class="files">
  {% for file in files %}
  {% set file_path = share_path ~ "/files/" ~ file.document.id %}
  <li class="file">
    {% include "shares/templates/file_summary.html" %}
    <div class="actions">
      <a class="action" href="{{ file_path }}">
        {{ render_icon("eye") }}{{ select_text(fr="Voir", en="View") }}
        <span class="visually-hidden">{{ file.title }}</span>
      </a>
      <a class="action" href="{{ file_path }}/download">
        {{ render_icon("download") }}{{ select_text(fr="Télécharger", en="Download") }}
        <span class="visually-hidden">{{ file.title }}</span>
      </a>
    </div>
  </li>
  {% endfor %}
</ul>
<a class="button" href="{{ share_path }}/archive.zip">
  {{ render_icon("download") }}{{ select_text(fr="Tout télécharger", en="Download all") }}
</a>
<p class="caption archive-size">
  {{ select_text(fr="Un seul fichier ZIP", en="One ZIP file") }} ·
  {{ format_size(files | sum(attribute="document.size_bytes")) }}
</p>
{% endblock %}

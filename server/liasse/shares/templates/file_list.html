{% extends "shares/templates/base.html" %}
{% from "web/templates/icons.html" import render_icon %}
{% block title %}{{ headline }}{% endblock %}
{% block content %}
<p class="expiry">{{ render_icon("clock") }}{{ expiry }}</p>
<ul class="files">
  {% for file in files %}
  {% set document = file.document %}
  {% set file_path = share_path ~ "/files/" ~ document.id %}
  <li class="file">
    <div class="thumbnail">
      {% if document.has_thumbnail %}
      <img src="{{ share_path }}/thumbnails/{{ document.id }}" alt="" loading="lazy" />
      {% else %}
      {{ render_icon("file") }}
      {% endif %}
    </div>
    <div>
      <h2 dir="auto">{{ file.title }}</h2>
      <p class="caption">
        {{ file.media_type.name }} ·
        {% if file.media_type.name == "PDF" and document.page_count %}
        {{ document.page_count }}&nbsp;page{{ "s" if document.page_count > 1 }} ·
        {% endif %}
        {{ format_size(document.size_bytes) }}
      </p>
    </div>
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

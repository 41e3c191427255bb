{% from "web/templates/icons.html" import render_icon %}
{% set document = file.document %}
<div class="thumbnail">
  {% if document.has_thumbnail %}
  <img src="{{ share_path }}/thumbnails/{{ document.id }}" alt="" loading="lazy" />
  {% else %}
  {{ render_icon("file") }}
  {% endif %}
</div>
<div>
  <h2><bdi>{{ file.title }}</bdi></h2>
  <p class="caption">
    {{ file.media_type.name }} ·
    {% if file.media_type.name == "PDF" and document.page_count %}
    {{ document.page_count }}&nbsp;page{{ "s" if document.page_count > 1 }} ·
    {% endif %}
    {{ format_size(document.size_bytes) }}
  </p>
</div>

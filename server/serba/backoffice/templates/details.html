{% extends "layout.html" %}
{% from "macros.html" import render_action_links, render_cell, render_preview %}
{% block title %}{{ model_view.get_title(model) }}{% endblock %}
{% block pretitle %}<a href="{{ urls.get_list_url(model_view.slug) }}">{{ model_view.name_plural }}</a>{% endblock %}
{% block actions %}{{ render_action_links(model_view, actions, get_record_id(model)) }}{% endblock %}
{% block content %}
<section class="card" aria-label="Details">
  <div class="card-body details">
    <dl>
      {% for label, cell in labeled_cells if cell.text and cell.style != "image" %}
      <div {% if cell.text | length > 60 %}class="wide"{% endif %}>
        <dt>{{ label }}</dt>
        <dd>{{ render_cell(cell) }}</dd>
      </div>
      {% endfor %}
    </dl>
    {% for label, cell in labeled_cells if cell.text and cell.style == "image" %}
    <figure>
      <a href="{{ cell.text }}" target="_blank"><img src="{{ cell.text }}" alt="{{ label }}" /></a>
      <figcaption>{{ label }}. Click to enlarge.</figcaption>
    </figure>
    {% endfor %}
  </div>
</section>
{% for preview in previews %}{{ render_preview(preview) }}{% endfor %}
{% endblock %}

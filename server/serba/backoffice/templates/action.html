{% extends "layout.html" %}
{% from "fields.html" import render_field %}
{% from "macros.html" import render_csrf_field, render_icon, render_table %}
{% block title %}{{ page.action.label }}{% endblock %}
{% block pretitle %}<a href="{{ page.return_url }}">{{ model_view.get_title(record) if record else model_view.name_plural }}</a>{% endblock %}
{% block content %}
{% set messages = error.messages if error else {} %}
{% if summary_rows %}<section class="card">{{ render_table(model_view, summary_rows) }}</section>{% endif %}
<form class="card" method="post" enctype="multipart/form-data">
  {{ render_csrf_field(request) }}
  <input type="hidden" name="submission_id" value="{{ submission_id }}" />
  <div class="card-body">
    {% if error %}
    <div class="notice tone-error mb-3" role="alert">
      {{ render_icon("alert-circle") }} {{ messages.get("form", "Nothing was saved. Correct the marked fields.") }}
    </div>
    {% endif %}
    {% if page.action.description %}<p>{{ page.action.description }}</p>{% endif %}
    <div class="fields">
      {% for field in page.fields %}
      {{ render_field(field, values.get(field.name), messages.get(field.name), field.name in page.action.locked_fields) }}
      {% endfor %}
    </div>
  </div>
  <div class="card-footer btn-list">
    <button class="btn btn-{{ 'danger' if page.action.is_destructive else 'primary' }}">{{ "Save" if page.action.is_prefilled else page.action.label }}</button>
    <a class="btn" href="{{ page.return_url }}">Back</a>
  </div>
</form>
{% block after_form %}{% endblock %}
{% endblock %}

{% extends "layout.html" %}
{% from "macros.html" import render_action_links, render_icon, render_table %}
{% block title %}{{ model_view.name_plural }}{% endblock %}
{% block pretitle %}{{ model_view.menu_section or "" }}{% endblock %}
{% block actions %}{{ render_action_links(model_view, model_view.list_actions) }}{% endblock %}
{% block content %}
{% set search = request.query_params.get("search", "") %}
{% set active_tab = model_view.get_active_tab(request) %}
{% set id_filters = model_view.get_id_filters(request) %}
<section class="card">
  {% if model_view.tabs or model_view.search_hint or id_filters %}
  <div class="card-header toolbar">
    <nav class="chips" aria-label="Filters">
      {% for tab in model_view.tabs %}
      <a href="{{ urls.get_list_url(model_view.slug, tab=tab.name) }}" {% if tab is sameas active_tab %}aria-current="true"{% endif %}>{{ tab.label }}</a>
      {% endfor %}
      {% for name in id_filters %}
      <a href="{{ urls.get_list_url(model_view.slug) }}" aria-current="true" title="Remove this filter">
        One {{ name.removesuffix("_id") }} {{ render_icon("x") }}
      </a>
      {% endfor %}
    </nav>
    {% if model_view.search_hint %}
    <form role="search">
      {% for name, value in id_filters.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}" />{% endfor %}
      <input class="form-control" type="search" name="search" value="{{ search }}" placeholder="{{ model_view.search_hint }}" aria-label="{{ model_view.search_hint }}" />
      <button class="btn">Search</button>
    </form>
    {% endif %}
  </div>
  {% endif %}
  {% if pagination.rows %}
  {{ render_table(model_view, model_view.load_list_rows(request, pagination.rows)) }}
  {% set offset = (pagination.page - 1) * pagination.page_size %}
  <div class="card-footer toolbar">
    <span class="text-secondary">{{ offset + 1 }}–{{ offset + pagination.rows | length }} of {{ pagination.count }}{{ " or more" if pagination.count == model_view.max_row_count }}</span>
    <nav class="chips" aria-label="Pages">
      {% for control in pagination.page_controls if pagination.page_controls | length > 1 %}
      <a href="?{{ request.url.include_query_params(page=control.number).query }}" {% if control.number == pagination.page %}aria-current="true"{% endif %}>{{ control.number }}</a>
      {% endfor %}
    </nav>
  </div>
  {% else %}
  <div class="empty">
    <span class="icon-box">{{ render_icon("search" if search else model_view.icon) }}</span>
    <p class="mt-3 mb-0">{% if search %}Nothing matches “{{ search }}”. Check the spelling, or search for less.{% else %}{{ model_view.empty_message }}{% endif %}</p>
  </div>
  {% endif %}
</section>
{% endblock %}

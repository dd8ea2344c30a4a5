{% extends "base.html" %}
{% from "macros.html" import render_csrf_field, render_icon, render_wordmark %}
{% block body %}
<div class="shell">
  <aside class="sidebar">
    <a class="brand" href="{{ urls.DASHBOARD_URL }}">{{ render_wordmark() }} <small>Back office</small></a>
    <nav aria-label="Main">
      <a href="{{ urls.DASHBOARD_URL }}" {% if not model_view %}aria-current="page"{% endif %}>
        {{ render_icon("layout-dashboard") }} Dashboard
      </a>
      {% for section in menu_sections %}
      <p>{{ section }}</p>
      {% for view in admin.views | sort(attribute="name_plural") if view.menu_section == section %}
      <a href="{{ urls.get_list_url(view.slug) }}" {% if view == model_view %}aria-current="page"{% endif %}>
        {{ render_icon(view.icon) }} {{ view.name_plural }}
      </a>
      {% endfor %}
      {% endfor %}
    </nav>
    <form method="post" action="{{ urls.BASE_PATH }}/logout">
      {{ render_csrf_field(request) }}
      <span class="text-truncate">{{ request.state.operator.name }}</span>
      <button class="btn btn-sm">Sign out</button>
    </form>
  </aside>
  <main>
    {# The dashboard has no view, and lists the alerts themselves. #}
    {% if model_view and request.state.open_alert_count %}
    <a class="notice tone-error" href="{{ urls.get_list_url('safety-alerts') }}">
      {{ render_icon("shield-exclamation") }} <strong>Open safety alerts: {{ request.state.open_alert_count }}</strong>
    </a>
    {% endif %}
    <header>
      <div>
        <div class="text-secondary">{% block pretitle %}{% endblock %}</div>
        <h1>{{ self.title() }}</h1>
      </div>
      <div class="btn-list">{% block actions %}{% endblock %}</div>
    </header>
    {% for flash in get_flashed_messages(request) %}
    <div class="notice tone-success" role="status">{{ render_icon("circle-check") }} {{ flash.message }}</div>
    {% endfor %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}

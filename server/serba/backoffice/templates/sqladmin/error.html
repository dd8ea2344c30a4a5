{% extends "base.html" %}
{% from "macros.html" import render_wordmark %}
{% block title %}{{ "Page not found" if status_code == 404 else "That did not work" }}{% endblock %}
{% block body %}
<main class="standalone">
  <div class="card card-body">
    {{ render_wordmark() }}
    <h1>{{ self.title() }}</h1>
    <p class="m-0">{{ "The address is wrong, or the record was deleted." if status_code == 404 else message }}</p>
    <a class="btn btn-primary" href="{{ urls.DASHBOARD_URL }}">Go to the dashboard</a>
  </div>
</main>
{% endblock %}

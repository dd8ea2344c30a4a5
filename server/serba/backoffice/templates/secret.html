{% extends "layout.html" %}
{% block title %}{{ page.action.label }}{% endblock %}
{% block content %}
<section class="card">
  <div class="card-body">
    <p>{{ result.message }}</p>
    <output class="secret">{{ result.secret }}</output>
  </div>
  <div class="card-footer"><a class="btn btn-primary" href="{{ page.return_url }}">Done</a></div>
</section>
{% endblock %}

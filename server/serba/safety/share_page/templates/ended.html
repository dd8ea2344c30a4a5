{% extends "base.html" %}
{% block content %}
<main class="ending">
  <img src="{{ static_path }}/{{ 'flag' if ending in ('ride', 'courier') else 'lock' }}.webp" alt="">
  <h1>{{ texts.endings[ending].title }}</h1>
  <p>{{ texts.endings[ending].message }}</p>
  <a class="emergency" href="tel:112">{{ texts.emergency }}</a>
</main>
{% endblock %}

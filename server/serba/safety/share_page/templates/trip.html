{% extends "base.html" %}
{% block head %}
<link rel="stylesheet" href="{{ static_path }}/map.css">
<script src="{{ static_path }}/page.js" defer></script>
<noscript><meta http-equiv="refresh" content="15"></noscript>
{% endblock %}
{% block badge %}
<span id="badge" data-live>
  {% if trip.map.driver and not trip.last_seen_at %}<span class="live">{{ texts.live }}</span>{% endif %}
</span>
{% endblock %}
{% block content %}
<p id="offline" role="alert" hidden>{{ texts.offline }}</p>
<main>
  {% include "map.html" %}
  <div class="sheet">
    <div class="heading">
      <div>
        <p class="subject">{{ texts.subjects[trip.kind].format(name=trip.customer_name) }}</p>
        <h1 id="status" data-live aria-live="polite">{{ texts.statuses[trip.kind][trip.status] }}</h1>
        <p id="arrival" data-live>
          {%- if trip.arrives_at %}{{ texts.arrivesAt.format(time=trip.arrives_at.strftime(texts.timeFormat)) }}{% endif -%}
        </p>
      </div>
      <p id="eta" class="eta" data-live>
        {%- if trip.eta_minutes %}<strong>{{ trip.eta_minutes }}</strong> {{ texts.minutes }}{% endif -%}
      </p>
    </div>
    <div id="details" data-live>
      {% if trip.status == "under_review" %}
      <p class="notice">{{ texts.underReview }}</p>
      {% else %}
      <ol class="steps">
        {% for step in texts.steps[trip.kind] %}
        <li {% if loop.index0 == trip.step_index %}aria-current="step"{% elif loop.index0 < trip.step_index %}class="done"{% endif %}>{{ step }}</li>
        {% endfor %}
      </ol>
      {% endif %}
      {% if trip.last_seen_at %}
      <p class="notice">{{ texts.lastSeen.format(time=trip.last_seen_at.strftime(texts.timeFormat)) }}</p>
      {% endif %}
      {% if trip.driver %}
      <div class="card driver">
        <span class="avatar" aria-hidden="true">{{ trip.driver.name.split()[:2] | map("first") | join | upper }}</span>
        <p><strong>{{ trip.driver.name }}</strong>{{ trip.driver.vehicle_model }}</p>
        <span class="plate" title="{{ texts.plate }}">{{ trip.driver.plate }}</span>
      </div>
      {% endif %}
      <dl class="card stops">
        <div class="pickup"><dt>{{ texts.pickup }}</dt><dd>{{ trip.pickup }}</dd></div>
        <div class="dropoff"><dt>{{ texts.dropoff }}</dt><dd>{{ trip.dropoff }}</dd></div>
      </dl>
    </div>
    <a class="emergency" href="tel:112">{{ texts.emergency }}</a>
    <footer>{{ texts.footer }}</footer>
  </div>
</main>
{% endblock %}

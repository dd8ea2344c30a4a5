{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_preview %}
{% block title %}Dashboard{% endblock %}
{% block pretitle %}{{ today.strftime("%A, %d %B %Y") }}{% endblock %}
{% block head %}<meta http-equiv="refresh" content="30" />{% endblock %}
{% block content %}
{% for alert in alerts %}{{ render_preview(alert, "card-urgent") }}{% endfor %}
<div class="metrics">
  {% for metric in metrics %}
  <a class="card metric-card" href="{{ metric.url }}">
    <span class="icon-box">{{ render_icon(metric.icon) }}</span>
    <span><span class="text-secondary">{{ metric.label }}</span> <strong>{{ metric.value }}</strong></span>
  </a>
  {% endfor %}
</div>
<div class="split">
  <section class="card" aria-label="Awaiting review">
    <div class="card-header"><h2 class="card-title">Awaiting review</h2></div>
    {% for queue in queues %}
    <a class="queue" href="{{ queue.url }}">
      {{ render_icon(queue.icon) }} <span>{{ queue.label }}</span>
      <span class="tag tone-{{ 'brand' if queue.value else 'neutral' }}">{{ queue.value }}</span>
    </a>
    {% endfor %}
  </section>
  <section class="card" aria-label="Orders today">
    <div class="card-header"><h2 class="card-title">Orders today</h2></div>
    <div class="table-responsive">
      <table class="table card-table">
        <thead>
          <tr>
            <th scope="col">Service</th>
            {% for label in ("Placed", "Completed", "Unfulfilled", "Value") %}
            <th scope="col" class="column-money">{{ label }}</th>
            {% endfor %}
          </tr>
        </thead>
        <tbody>
          {% for totals in kind_totals %}
          <tr>
            <td>{{ totals.kind | label }}</td>
            <td class="column-money">{{ totals.order_count }}</td>
            <td class="column-money">{{ totals.completed_count }}</td>
            <td class="column-money">{{ totals.unfulfilled_count }}</td>
            <td class="column-money">{{ totals.completed_total | money }}</td>
          </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  </section>
</div>
{% endblock %}

{% macro render_icon(name) %}<i class="ti ti-{{ name }}" aria-hidden="true"></i>{% endmacro %}

{% macro render_wordmark() %}<span class="wordmark">serba<span>.</span></span>{% endmacro %}

{% macro render_csrf_field(request) %}
<input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}" />
{% endmacro %}

{% macro render_cell(cell, url=None) -%}
{%- set url = url or cell.url -%}
{%- if cell.style == "thumbnail" -%}
  {%- if cell.text %}<img class="thumbnail" src="{{ cell.text }}" alt="" loading="lazy" />
  {%- else %}<span class="thumbnail">{{ render_icon("photo") }}</span>{% endif -%}
{%- elif not cell.text -%}<span class="text-secondary">–</span>
{%- elif cell.style == "external_link" -%}<a href="{{ url }}" target="_blank" rel="noreferrer">{{ cell.text }}</a>
{%- elif url -%}<a class="value-{{ cell.style }}" href="{{ url }}">{{ cell.text }}</a>
{%- elif cell.tone -%}<span class="tag tone-{{ cell.tone }}">{{ cell.text }}</span>
{%- else -%}<span class="value-{{ cell.style }}">{{ cell.text }}</span>
{%- endif -%}
{%- endmacro %}

{# The first column that is not a thumbnail links to the record. #}
{% macro render_table(view, rows) %}
{% set link_index = 1 if view.list_columns[0].style == "thumbnail" else 0 %}
<div class="table-responsive">
  <table class="table table-vcenter card-table">
    <thead>
      <tr>
        {% for column in view.list_columns %}
        <th scope="col" class="column-{{ column.style }}">{{ column.label }}</th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
      {% set details_url = view.can_view_details and urls.get_details_url(view.slug, get_record_id(row.record)) %}
      <tr>
        {% for cell in row.cells %}
        <td class="column-{{ cell.style }}">{{ render_cell(cell, loop.index0 == link_index and details_url) }}</td>
        {% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endmacro %}

{% macro render_preview(preview, card_class="") %}
<section class="card {{ card_class }}" aria-label="{{ preview.title }}">
  <div class="card-header">
    <h2 class="card-title">{{ preview.title }}</h2>
    {% if preview.has_more %}<a class="ms-auto" href="{{ preview.url }}">See all</a>{% endif %}
  </div>
  {% if preview.rows %}{{ render_table(preview.view, preview.rows) }}
  {% else %}<p class="card-body m-0 text-secondary">{{ preview.view.empty_message }}</p>{% endif %}
</section>
{% endmacro %}

{% macro render_action_links(view, actions, record_id=None) %}
{% for action in actions %}
{% set variant = "btn-outline-danger" if action.is_destructive else "btn-primary" if loop.first else "" %}
<a class="btn {{ variant }}" href="{{ urls.get_action_url(view.slug, action.name, record_id) }}">{{ action.label }}</a>
{% endfor %}
{% endmacro %}

{% macro render_attributes(field, message, is_locked) -%}
id="{{ field.name }}" name="{{ field.name }}" aria-describedby="{{ field.name }}-help"
class="{{ 'form-select' if field.widget == 'select' else 'form-control' }} {{ 'is-invalid' if message }}"
{{ "required" if field.is_required }} {{ "disabled" if is_locked }} {% if message %}aria-invalid="true"{% endif %}
{%- endmacro %}

{% macro render_checkbox(name, value, label, is_checked) %}
<label class="form-check form-check-inline">
  <input class="form-check-input" type="checkbox" name="{{ name }}" value="{{ value }}" {{ "checked" if is_checked }} />
  <span class="form-check-label">{{ label }}</span>
</label>
{% endmacro %}

{% macro render_control(field, value, attributes) %}
{% if field.widget == "select" %}
<select {{ attributes }}>
  <option value="">Choose…</option>
  {% for choice in field.choices %}
  <option value="{{ choice }}" {{ "selected" if choice == value }}>{{ choice | label }}</option>
  {% endfor %}
</select>
{% elif field.widget == "textarea" %}
<textarea {{ attributes }} rows="4">{{ value }}</textarea>
{% elif field.widget == "file" %}
<input {{ attributes }} type="file" accept="{{ field.upload_limit.accept }}" data-max-bytes="{{ field.upload_limit.max_bytes }}" data-size-message="{{ field.upload_limit.message }}" />
{% elif field.widget == "integer" %}
<input {{ attributes }} inputmode="numeric" value="{{ value }}" autocomplete="off" />
{% else %}
<input {{ attributes }} type="{{ field.widget }}" value="{{ value }}" autocomplete="off" />
{% endif %}
{% endmacro %}

{% macro render_field(field, value, message, is_locked) %}
<div class="field field-{{ field.widget }}">
  {% if field.widget == "checkbox" %}
  {{ render_checkbox(field.name, "yes", field.label, value) }}
  {% elif field.widget == "checkboxes" %}
  <fieldset>
    <legend class="form-label">{{ field.label }}</legend>
    {% for choice in field.choices %}{{ render_checkbox(field.name, choice, choice | label, choice in (value or [])) }}{% endfor %}
  </fieldset>
  {% else %}
  <label class="form-label" for="{{ field.name }}">{{ field.label }}{% if not field.is_required %} <span class="text-secondary fw-normal">(optional)</span>{% endif %}</label>
  {{ render_control(field, "" if value is none else value, render_attributes(field, message, is_locked)) }}
  {% endif %}
  <div id="{{ field.name }}-help">
    {% if message %}<div class="field-error">{{ message }}.</div>{% endif %}
    {% if field.hint %}<div class="form-hint">{{ field.hint }}</div>{% endif %}
  </div>
</div>
{% endmacro %}

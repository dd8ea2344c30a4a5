{% extends "action.html" %}
{% block actions %}<a class="btn" href="{{ urls.BASE_PATH }}/{{ model_view.slug }}/template">Download template</a>{% endblock %}
{% block after_form %}
{% if error and error.problems %}
<section class="card" aria-label="Problems">
  <div class="card-header"><h2 class="card-title">Problems</h2></div>
  <div class="table-responsive">
    <table class="table card-table">
      <thead><tr><th scope="col">Row</th><th scope="col">Column</th><th scope="col">What to fix</th></tr></thead>
      <tbody>
        {% for problem in error.problems %}
        <tr>
          <td>{{ problem.row_number or "–" }}</td>
          <td class="value-code">{{ problem.column or "–" }}</td>
          <td>{{ problem.message }}.</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
{% endif %}
{% for record_type in model_view.import_format.record_types %}
<section class="card">
  <div class="card-header"><h2 class="card-title">Columns for {{ record_type.plural_name | lower }}</h2></div>
  <div class="table-responsive">
    <table class="table card-table table-fixed">
      <thead>
        <tr>{% for label in ("Header", "Or in Indonesian", "Needed", "Example") %}<th scope="col">{{ label }}</th>{% endfor %}</tr>
      </thead>
      <tbody>
        {% for column in record_type.columns %}
        <tr>
          <td class="value-code">{{ column.header }}</td>
          <td class="value-code">{{ column.indonesian_header }}</td>
          <td>{{ "Always" if column.field_name in record_type.key_fields else "For a new record" if column.field_name in record_type.required_fields else "Optional" }}</td>
          <td>{{ column.example }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
{% endfor %}
{% endblock %}

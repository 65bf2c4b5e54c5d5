{% macro render_field(name, label, type, autocomplete, value="", hint="", error="") %}
<div>
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="{{ type }}" autocomplete="{{ autocomplete }}"
    value="{{ value }}" required aria-invalid="{{ 'true' if error else 'false' }}"
    {% if error or hint %}aria-describedby="{{ name }}-caption"{% endif %}>
  {% if error %}
  <p id="{{ name }}-caption" class="caption error" role="alert">{{ error }}</p>
  {% elif hint %}
  <p id="{{ name }}-caption" class="caption">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% extends "layout.html" %}
{% block content %}
<div class="card padded stack">
  <h1>{{ title }}</h1>
  <p>{{ text }}</p>
  {% if has_app_link %}<a class="button" href="berm://">Open Berm</a>{% endif %}
</div>
{% endblock %}

{% extends "layout.html" %}
{% block content %}
<h1>{{ title }}</h1>
<div class="card padded stack">
  {% for section in sections %}
  <section>
    <h2>{{ section.heading }}</h2>
    <p>{{ section.body }}</p>
  </section>
  {% endfor %}
</div>
{% endblock %}

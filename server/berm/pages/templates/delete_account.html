{% extends "layout.html" %}
{% from "field.html" import render_field %}
{% set title = "Delete your account" %}
{% block content %}
<h1>{{ title }}</h1>
<section class="card padded">
  <h2>This can’t be undone</h2>
  <ul>
    <li>Your profile, ratings, follows and administrator roles are removed at once.</li>
    <li>Unpublished tracks that only you run are deleted.</li>
    <li>Published tracks and sent notices stay, with no link to you.</li>
  </ul>
</section>
<form method="post" action="/delete-account">
  {% if error %}<p class="banner error" role="alert">{{ error }}</p>{% endif %}
  {{ render_field("email", "Email", "email", "username", value=email) }}
  {{ render_field("password", "Password", "password", "current-password",
    hint="Forgot it? Reset it from the app’s sign-in screen.") }}
  <button class="button destructive">Delete my account</button>
</form>
{% endblock %}

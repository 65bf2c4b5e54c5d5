{% extends "layout.html" %}
{% from "field.html" import render_field %}
{% set title = "Choose a new password" %}
{% block content %}
<h1>{{ title }}</h1>
<p>Saving it signs you out of Berm on all your devices.</p>
<form method="post" action="/reset-password">
  <input type="hidden" name="token" value="{{ token }}">
  {# Tells a password manager which account to update. #}
  <input hidden type="email" autocomplete="username" value="{{ email }}">
  {{ render_field("password", "New password", "password", "new-password",
    hint="At least %d characters" % min_length, error=password_error) }}
  {{ render_field("confirmation", "Confirm password", "password", "new-password",
    error=confirmation_error) }}
  <button class="button">Save password</button>
</form>
{% endblock %}

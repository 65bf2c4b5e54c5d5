<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }} · Berm</title>
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/berm.css">
  {% block metadata %}{% endblock %}
</head>
<body>
  <header><img src="/static/logo.svg" alt="" width="44" height="44">Berm</header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    <a href="/terms">Terms</a>
    <a href="/privacy">Privacy</a>
    <a href="/delete-account">Delete account</a>
    {% if support_email %}<a href="mailto:{{ support_email }}">Contact</a>{% endif %}
  </footer>
</body>
</html>

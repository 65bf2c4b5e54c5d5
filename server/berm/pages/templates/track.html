{% extends "layout.html" %}
{% set title = track.name %}
{% set type_labels = {"motocross": "Motocross", "supercross": "Supercross", "enduro": "Enduro",
  "childrens": "Children’s", "flat_track": "Flat track"} %}
{% set subtitle = [type_labels[track.type], track.locality] | select | join(" · ") %}
{% block metadata %}
<meta property="og:site_name" content="Berm">
<meta property="og:title" content="{{ track.name }}">
<meta property="og:description" content="{{ subtitle }}">
<meta property="og:url" content="{{ track.share_url }}">
{% if track.photo_key %}
<meta property="og:image" content="{{ public_url }}/media/{{ track.photo_key }}">
{% endif %}
{% endblock %}
{% block content %}
<article class="card">
  {% if track.photo_key %}
  <img class="cover" src="/media/{{ track.photo_key }}" alt="Photo of {{ track.name }}">
  {% else %}
  <img class="cover" src="/static/cover-{{ track.type }}.svg" alt="">
  {% endif %}
  <div class="padded stack track-summary">
    <h1>{{ track.name }}</h1>
    <p>{{ subtitle }}</p>
    {% if track.rating_count %}
    <p>
      <span class="star" aria-hidden="true">★</span>
      <strong>{{ "%.1f" % track.rating_avg }}</strong>
      ({{ track.rating_count }} {{ "rating" if track.rating_count == 1 else "ratings" }})
    </p>
    {% endif %}
  </div>
</article>
<a class="button" href="berm://tracks/{{ track.id }}">Open in Berm</a>
<a class="button secondary"
  href="https://www.google.com/maps/dir/?api=1&amp;destination={{ '%.6f,%.6f' % (track.lat, track.lng) }}">Directions</a>
<p class="caption">
  Check opening hours and closures in Berm before you go.
  {% if track.source == "openstreetmap" %}
  Track data © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap contributors</a>.
  {% endif %}
</p>
{% endblock %}

{% extends "share.html" %}
{% set is_cancelled = event.status == "cancelled" %}
{% block title %}{{ event.title }}{% endblock %}
{% block summary %}{{ "Cancelled" if is_cancelled else dates }} · {{ event.location_text }}{% endblock %}
{% block eyebrow %}<p class="eyebrow">Event · {{ event.posted_by_venue_name }}</p>{% endblock %}
{% block content %}
{% if is_cancelled %}<p class="badges"><span class="badge negative">Cancelled</span></p>{% endif %}
<div class="actions">
  <a class="button" href="portico://e/{{ event.id }}">Open in Portico</a>
  {% if event.booking_url and not is_cancelled %}
  <a class="button secondary" href="{{ event.booking_url }}" rel="nofollow ugc">Book</a>
  {% endif %}
</div>
{% if event.description %}<p class="description">{{ event.description }}</p>{% endif %}
<section>
  <h2>When</h2>
  <p>{{ dates }}{% if times %}<br>{{ times }}{% endif %}</p>
</section>
<section>
  <h2>Where</h2>
  <p>{{ event.location_text }}{% if event.address %}<br>{{ event.address }}{% endif %}</p>
</section>
<section>
  <h2>Organiser</h2>
  <p>{{ event.organiser.name }}</p>
</section>
{% endblock %}

{% extends "share.html" %}
{% from "components.html" import render_section %}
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
{% call render_section("When", "calendar") %}
  <p>{{ dates }}{% if times %}<br>{{ times }}{% endif %}</p>
{% endcall %}
{% call render_section("Where", "pin") %}
  <p>{{ event.location_text }}{% if event.address %}<br>{{ event.address }}{% endif %}</p>
{% endcall %}
{% call render_section("Organiser", "person") %}
  <p>{{ event.organiser.name }}</p>
{% endcall %}
{% endblock %}

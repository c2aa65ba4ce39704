{% extends "share.html" %}
{% from "components.html" import render_section %}
{% block title %}{{ venue.name }}{% endblock %}
{% block summary %}{{ (venue.description or type_label ~ " in " ~ venue.town) | truncate(200, end="…") }}{% endblock %}
{% block eyebrow %}<p class="eyebrow">{{ type_label }} · {{ venue.town }}</p>{% endblock %}
{% block content %}
{% if venue.verified or venue.admission == "free" %}
<p class="badges">
  {% if venue.verified %}<span class="badge">Verified</span>{% endif %}
  {% if venue.admission == "free" %}<span class="badge positive">Free entry</span>{% endif %}
</p>
{% endif %}
<div class="actions">
  <a class="button" href="portico://v/{{ venue.id }}">Open in Portico</a>
  {% if venue.website %}
  <a class="button secondary" href="{{ venue.website }}" rel="nofollow ugc">Website</a>
  {% endif %}
</div>
{% if venue.description %}<p class="description">{{ venue.description }}</p>{% endif %}
{% call render_section("Opening hours", "clock") %}
  {% if venue.opening_intervals %}
  <dl>
    {% for day_name, time_ranges in week %}
    <div><dt>{{ day_name }}</dt><dd>{{ time_ranges | join("<br>" | safe) or "Closed" }}</dd></div>
    {% endfor %}
  </dl>
  {% elif next_opening_date %}
  <p>Closed this week. Opens {{ next_opening_date }}.</p>
  {% else %}
  <p>{{ "Closed this week" if venue.has_opening_hours else "Hours not known" }}</p>
  {% endif %}
  {% if venue.hours_details and venue.hours_details.note %}<p>{{ venue.hours_details.note }}</p>{% endif %}
{% endcall %}
{% call render_section("Address", "pin") %}
  <p>{{ [venue.address, venue.town, venue.postcode] | select | join(", ") }}</p>
{% endcall %}
{% endblock %}

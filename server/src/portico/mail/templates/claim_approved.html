{% extends "base.html" %}
{% from "components.html" import render_button, render_note %}
{% block preview %}You can now edit {{ venue_name }} on Portico.{% endblock %}
{% block content %}
<p style="margin: 0;">You now look after <strong>{{ venue_name }}</strong> on Portico, and its page carries the verified mark. Tap Edit on the page to set the opening hours, add photos and publish events.</p>
{{ render_button("Open your venue", url) }}
{% call render_note() %}Sign in to the app as {{ to }}. You’ll also find the venue in Settings, under My venues.{% endcall %}
{% endblock %}

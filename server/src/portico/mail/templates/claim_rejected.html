{% extends "base.html" %}
{% from "components.html" import render_button, render_note %}
{% block preview %}About your claim for {{ venue_name }}.{% endblock %}
{% block content %}
<p style="margin: 0;">Thank you for asking to look after <strong>{{ venue_name }}</strong> on Portico. Our moderator gave this reason:</p>
<p style="margin: 16px 0 0; padding-left: 14px; border-left: 3px solid #2F5FCC; white-space: pre-line;">{{ reason }}</p>
{{ render_button("Open the venue", url) }}
{% call render_note() %}You can send a new claim from the venue’s page in the app.{% endcall %}
{% endblock %}

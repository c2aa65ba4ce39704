{% extends "base.html" %}
{% from "components.html" import render_button, render_note %}
{% block preview %}Your link works once and expires in {{ lifetime_minutes }} minutes.{% endblock %}
{% block content %}
<p style="margin: 0;">Tap the button on your phone to sign in as <strong>{{ to }}</strong>. It works once and expires in {{ lifetime_minutes }} minutes.</p>
{{ render_button("Sign in", url) }}
{% call render_note() %}Button not working? Open this link on your phone:<br><a class="link" href="{{ url }}" style="color: #2A56BC; word-break: break-all;">{{ url }}</a>{% endcall %}
{% call render_note() %}Didn’t ask to sign in? You can ignore this e-mail. Don’t forward it: anyone with the link can sign in as you.{% endcall %}
{% endblock %}

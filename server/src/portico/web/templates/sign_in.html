{% extends "base.html" %}
{% block title %}Finish signing in{% endblock %}
{% block content %}
<p>Open the app to carry on where you left off. Your link works once, within {{ lifetime_minutes }} minutes of being sent.</p>
<a class="button" href="portico://sign-in?{{ {'token': token} | urlencode }}">Open Portico</a>
<p class="note"><strong>Nothing happening?</strong> Open the e-mail on the phone that has Portico installed, and tap the link there.</p>
{% endblock %}

{% extends "base.html" %}
{% block title %}This link is incomplete{% endblock %}
{% block cover_icon %}M200 94v22m0 13v.1{% endblock %}
{% block content %}
<p>Tap the button in your e-mail again, or ask for a new link in the app.</p>
<a class="button" href="portico://sign-in">Open Portico</a>
{% endblock %}

{% extends "base.html" %}
{% block title %}We can’t find this {{ noun }}{% endblock %}
{% block cover_icon %}M200 94v22m0 13v.1{% endblock %}
{% block content %}
<p>It may have {{ "ended" if noun == "event" else "closed" }}, or the link may be incomplete. There’s plenty more to see in the app.</p>
<a class="button" href="portico://">Open Portico</a>
{% endblock %}

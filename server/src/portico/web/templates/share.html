{% extends "base.html" %}
{% block style %}{% include "share.css" %}{% endblock %}
{% block metadata %}
<meta name="description" content="{% block summary %}{% endblock %}">
<link rel="canonical" href="{{ page_url }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Portico">
<meta property="og:locale" content="en_GB">
<meta property="og:url" content="{{ page_url }}">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{{ self.summary() }}">
<meta property="og:image" content="{{ image_url }}">
<meta name="twitter:card" content="summary_large_image">
{% endblock %}
{% block cover %}<img class="cover" src="{{ image_url }}" alt="">{% endblock %}
{% block footer %}
Venue data: <a href="https://www.mappingmuseums.org">Mapping Museums</a>, Birkbeck (CC BY 4.0);
© <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> contributors (ODbL);
Wikidata; and the venues themselves.
{% endblock %}

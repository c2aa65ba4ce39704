<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Portico</title>
  <style nonce="{{ style_nonce }}">{% include "base.css" %}{% block style %}{% endblock %}</style>
  {% block metadata %}<meta name="robots" content="noindex">{% endblock %}
</head>
<body>
  <header>
    <svg width="36" height="36" viewBox="0 0 36 36" aria-hidden="true">
      <rect width="36" height="36" rx="10" fill="currentColor"/>
      <path d="M11 28V17a7 7 0 0 1 14 0v11" fill="none" stroke="#fff" stroke-width="4"/>
    </svg>
    Portico
  </header>
  <main>
    {% block cover %}
    <svg class="cover" viewBox="0 0 400 178" fill="currentColor" aria-hidden="true">
      <path d="M-18 180v-58a32 32 0 0 1 64 0v58zM354 180v-58a32 32 0 0 1 64 0v58z" opacity=".1"/>
      <path d="M60 180v-72a36 36 0 0 1 72 0v72zM268 180v-72a36 36 0 0 1 72 0v72z" opacity=".18"/>
      <path d="M146 180V86a54 54 0 0 1 108 0v94z" opacity=".3"/>
      <path d="M158 180V86a42 42 0 0 1 84 0v94z"/>
      <path d="{% block cover_icon %}M184 112h32m-13-13 13 13-13 13{% endblock %}" fill="none" stroke="#1E3F8F" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>
    {% endblock %}
    <div class="content">
      {% block eyebrow %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </div>
  </main>
  <footer>{% block footer %}Museums and galleries across the UK{% endblock %}</footer>
</body>
</html>

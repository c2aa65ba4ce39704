{% set ICON_PATHS = {
  "calendar": "M4 6h16v14H4zM4 10.5h16M8 3.5v4M16 3.5v4",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V12l3 2",
  "person": "M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM5 20c1-6 13-6 14 0",
  "pin": "M12 21s-6.5-6.5-6.5-11.5a6.5 6.5 0 0 1 13 0C18.5 14.5 12 21 12 21zM12 7.5a2 2 0 1 0 0 4 2 2 0 0 0 0-4z",
} %}

{% macro render_section(title, icon_name) %}
<section>
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[icon_name] }}"/></svg>
  <div>
    <h2>{{ title }}</h2>
    {{ caller() }}
  </div>
</section>
{% endmacro %}

{% macro render_button(label, url) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 24px 0;">
  <tr>
    <td align="center" style="border-radius: 12px; background: #2F5FCC;">
      <a href="{{ url }}" style="display: block; padding: 15px 20px; color: #FFFFFF; font-size: 16px; font-weight: 800; line-height: 22px; text-decoration: none;">{{ label }}</a>
    </td>
  </tr>
</table>
{% endmacro %}

{% macro render_note() %}
<p class="secondary" style="margin: 12px 0 0; color: #565E6C; font-size: 13px; line-height: 19px;">{{ caller() }}</p>
{% endmacro %}

{# Many mail clients drop style sheets, so layout uses tables and the light theme is inline. #}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0B0E14 !important; }
      .card { background: #1A1D23 !important; border-color: #2A2D32 !important; }
      .text { color: #F0F2F5 !important; }
      .secondary { color: #9CA3AF !important; }
      .link { color: #7FA4F5 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #EDEEF2;">
  <div style="display: none;">{% block preview %}{% endblock %}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding: 32px 20px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; font-family: -apple-system, 'Segoe UI', Roboto, Inter, Helvetica, Arial, sans-serif;">
          <tr>
            <td class="text" style="padding-bottom: 20px; color: #111827; font-size: 20px; font-weight: 900;">
              <span style="display: inline-block; margin-right: 6px; padding: 8px 9px; border-radius: 10px; background: #2F5FCC; vertical-align: middle;"><span style="display: block; width: 10px; height: 16px; border: 4px solid #FFFFFF; border-bottom: 0; border-radius: 9px 9px 0 0;"></span></span>
              <span style="vertical-align: middle;">Portico</span>
            </td>
          </tr>
          <tr>
            <td class="card text" style="padding: 28px 24px; border: 1px solid #E2E3E8; border-radius: 16px; background: #FFFFFF; color: #111827; font-size: 15px; line-height: 22px; overflow-wrap: break-word;">
              <h1 style="margin: 0 0 12px; font-size: 28px; font-weight: 900; line-height: 34px; letter-spacing: -0.5px;">{{ subject }}</h1>
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td class="secondary" align="center" style="padding-top: 20px; color: #565E6C; font-size: 13px;">Museums and galleries across the UK</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>

{# Mail clients need tables and inline styles. #}
{% set muted = "color:#6F625E" %}
{% set rule = "border-bottom:1px solid #EDE7E1" %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F7F4F0;color:#1C1414;font:15px/1.45 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:600px;background:#FFFFFF;border-radius:12px;overflow:hidden">
    <tr>
      <td style="padding:24px;background:#14304D;color:#FFFFFF">
        <div style="font-weight:600;color:#E6C27F">{{ company_name }}</div>
        <h1 style="margin:4px 0 0;font-size:26px;line-height:1.2">{{ title }}</h1>
      </td>
    </tr>
    <tr>
      <td style="padding:24px">
        <p style="margin:0 0 16px;font-size:17px">{{ summary }}</p>
        <table role="presentation" cellpadding="0" cellspacing="0">
          {% for label, value in details %}
          <tr>
            <td valign="top" style="padding:3px 20px 3px 0;white-space:nowrap;{{ muted }}">{{ label }}</td>
            <td style="padding:3px 0">{{ value }}</td>
          </tr>
          {% endfor %}
        </table>
        <table width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px;font-variant-numeric:tabular-nums">
          <tr style="font-size:13px;{{ muted }}">
            <th align="left" style="padding:8px 0;{{ rule }}">{{ texts.item }}</th>
            <th align="right" style="padding:8px 0;{{ rule }}">{{ texts.amount }}</th>
          </tr>
          {% for line in lines %}
          <tr>
            <td style="padding:10px 12px 10px 0;{{ rule }}">
              <div style="font-weight:600">{{ line.description }}</div>
              <div style="font-size:13px;{{ muted }}">{{ line.item_code }} · {{ line.qty }} × {{ line.unit_price }}</div>
            </td>
            <td align="right" valign="top" style="padding:10px 0;white-space:nowrap;{{ rule }}">{{ line.extension }}</td>
          </tr>
          {% endfor %}
          {% for label, amount in amounts %}
          <tr>
            <td style="padding-top:{{ 14 if loop.first else 4 }}px;{{ muted }}">{{ label }}</td>
            <td align="right" style="padding-top:{{ 14 if loop.first else 4 }}px;white-space:nowrap">{{ amount }}</td>
          </tr>
          {% endfor %}
          <tr style="font-size:20px;font-weight:700">
            <td style="padding-top:10px">{{ texts.total }}</td>
            <td align="right" style="padding-top:10px;white-space:nowrap">{{ total }}</td>
          </tr>
        </table>
        <p style="margin:28px 0 0;font-size:13px;{{ muted }}">{{ footer }}</p>
      </td>
    </tr>
  </table>
</body>
</html>

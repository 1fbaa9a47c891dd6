<!doctype html>
{# Mail clients support only table layout and inline styles. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <title>{{ notification.title }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #F8FAFC">
    {# The preview line in the mailbox list. #}
    <div style="display: none">{{ notification.body }}</div>
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word; color: #475569;
        font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
      <tr>
        <td style="padding: 20px 24px; border-radius: 24px 24px 0 0; background: #064E3B;
          color: #FFFFFF; font-size: 22px; font-weight: 900; letter-spacing: -0.5px">
          Earshot
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #E2E8F0; border-top: 0;
          border-radius: 0 0 24px 24px; background: #FFFFFF">
          <p style="margin: 0 0 12px">Hi {{ display_name }},</p>
          <h1 style="margin: 0 0 16px; color: #0F172A; font-size: 24px; line-height: 30px">
            {{ notification.title }}
          </h1>
          <p style="margin: 0 0 24px; padding: 16px; border-radius: 16px; color: #0F172A;
            background: {{ '#FEF2F2' if is_cancellation else '#ECFDF5' }};
            white-space: pre-line">{{ notification.body }}</p>
          <a href="{{ app_url }}" style="display: block; padding: 12px 24px; border-radius: 24px;
            background: #047857; color: #FFFFFF; font-size: 13px; font-weight: 800;
            letter-spacing: 1.1px; text-align: center; text-decoration: none;
            text-transform: uppercase">Open in Earshot</a>
          <p style="margin: 12px 0 0; color: #64748B; font-size: 13px; line-height: 20px;
            text-align: center">
            Or open Earshot on your phone and tap the bell.
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #64748B; font-size: 12px; line-height: 18px;
          text-align: center">
          {% include "footer.txt" %}
        </td>
      </tr>
    </table>
  </body>
</html>

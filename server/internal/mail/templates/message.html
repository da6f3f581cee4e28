<!doctype html>
<html lang="{{.Locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{.Translation.Subject}}</title>
</head>
<body style="margin:0;padding:0;background:#f8fafc">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#f8fafc">
    <tr>
      <td align="center" style="padding:24px 12px;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed">
          <tr>
            <td style="padding:24px;border-radius:16px 16px 0 0;background-color:#075985;background-image:linear-gradient(135deg,#075985,#0284c7)">
              <span style="display:inline-block;width:26px;height:26px;margin-right:8px;border-radius:13px;background:#fde047;vertical-align:middle"></span>
              <span style="color:#ffffff;font-size:24px;font-weight:800;vertical-align:middle">Voisol</span>
            </td>
          </tr>
          <tr>
            <td style="padding:24px;border:1px solid #e2e8f0;border-top:0;border-radius:0 0 16px 16px;background:#ffffff;color:#1e293b;font-size:15px;line-height:23px">
              <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;font-weight:800">{{.Translation.Title}}</h1>
              <p style="margin:0 0 16px">{{.Translation.Introduction}}</p>
              {{- if .HomeLabel}}
              <p style="margin:0 0 16px;padding:12px 16px;border-radius:12px;background:#e0f2fe;overflow-wrap:break-word">
                <span style="color:#475569;font-size:13px">{{.Translation.HomeCaption}}</span><br>
                <strong style="font-size:17px">{{.HomeLabel}}</strong>
              </p>
              {{- end}}
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:24px 0 12px">
                <tr>
                  <td align="center" style="border-radius:12px;background:#0369a1">
                    <a href="{{.Link}}" style="display:block;padding:14px 16px;color:#ffffff;font-size:16px;font-weight:700;text-decoration:none">{{.Translation.Action}}</a>
                  </td>
                </tr>
              </table>
              <p style="margin:0 0 24px;color:#64748b;font-size:13px;line-height:20px;text-align:center">{{.Translation.Validity}}</p>
              <p style="margin:0;padding-top:16px;border-top:1px solid #e2e8f0;color:#64748b;font-size:13px;line-height:20px">
                {{.Translation.LinkHint}}<br>
                <a href="{{.Link}}" style="color:#0369a1;word-break:break-all">{{.Link}}</a>
              </p>
            </td>
          </tr>
          <tr>
            <td style="padding:16px 24px;color:#64748b;font-size:13px;line-height:20px;text-align:center">{{.Translation.Footer}}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>

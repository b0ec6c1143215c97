/** Neither argument is escaped, so neither may contain user text. */
export function renderEmailHtml(subject: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${subject}</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#FFFBF1;color:#0F1B2A;font-family:Nunito,'Segoe UI',Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px">
      <tr>
        <td style="padding:20px 28px;background:#25774A;border-radius:20px 20px 0 0;color:#FFFFFF;font-size:24px;font-weight:800">Faseela</td>
      </tr>
      <tr>
        <td style="padding:28px;background:#FFFFFF;border:1px solid #EADFC4;border-top:0;border-radius:0 0 20px 20px;font-size:16px;line-height:24px">
          ${bodyHtml}
        </td>
      </tr>
    </table>
  </body>
</html>`;
}

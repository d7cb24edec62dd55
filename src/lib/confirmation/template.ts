import { themes } from '@/constants/theme';

const { brand, primary, text, textSecondary, border, background } = themes.light;

/** A Mustache template, whose `{{…}}` tags escape their values. */
export const CONFIRMATION_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>
  @page { margin: 40pt; }
  body { margin: 0; color: ${text}; font: 10pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; -webkit-print-color-adjust: exact; }
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 12pt; border-bottom: 3pt solid ${primary}; }
  h1 { margin: 0; color: ${brand}; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 0; font-size: 14pt; }
  h3, th { margin: 0 0 2pt; color: ${textSecondary}; font-size: 8pt; letter-spacing: 0.06em; text-transform: uppercase; }
  section { display: flex; justify-content: space-between; gap: 24pt; margin: 18pt 0; break-inside: avoid; }
  section > div { flex: 1; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6pt 8pt; text-align: left; vertical-align: top; }
  .facts { padding: 10pt 12pt; border-radius: 8pt; background: ${background}; }
  .lines th, .lines td { border-bottom: 0.75pt solid ${border}; }
  .totals td { padding: 2pt 8pt; }
  .total td { padding-top: 6pt; border-top: 1.5pt solid ${brand}; font-size: 13pt; font-weight: 700; }
  .end { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .secondary { color: ${textSecondary}; font-size: 9pt; }
  .comment { margin: 0 0 14pt; white-space: pre-wrap; }
  .signature { display: block; max-width: 200pt; max-height: 70pt; margin: 4pt 0; }
</style>
</head>
<body>
<header>
  <h1>{{companyName}}</h1>
  <div class="end"><h2>{{heading}}</h2><span class="secondary">{{status}}</span></div>
</header>
<section>
  {{#addresses}}<div><h3>{{label}}</h3><strong>{{name}}</strong>{{#rows}}<br>{{.}}{{/rows}}</div>{{/addresses}}
</section>
<section class="facts">
  {{#facts}}<div><h3>{{label}}</h3>{{value}}</div>{{/facts}}
</section>
<table class="lines">
  <thead><tr>
    <th>{{labels.item}}</th><th class="end">{{labels.qty}}</th>
    <th class="end">{{labels.price}}</th><th class="end">{{labels.amount}}</th>
  </tr></thead>
  <tbody>{{#lines}}<tr>
    <td>{{description}}<br><span class="secondary">{{itemCode}}</span></td>
    <td class="end">{{qty}} {{unit}}</td><td class="end">{{price}}</td><td class="end">{{amount}}</td>
  </tr>{{/lines}}</tbody>
</table>
<section>
  <div>
    {{#comment}}<h3>{{labels.comment}}</h3><p class="comment">{{.}}</p>{{/comment}}
    {{#signature}}
    <h3>{{labels.signature}}</h3>
    <img class="signature" alt="" src="data:image/png;base64,{{pngBase64}}">
    <span class="secondary">{{caption}}</span>
    {{/signature}}
  </div>
  <div><table class="totals">
    {{#totals}}<tr class="{{className}}"><td>{{label}}</td><td class="end">{{value}}</td></tr>{{/totals}}
  </table></div>
</section>
</body>
</html>`;

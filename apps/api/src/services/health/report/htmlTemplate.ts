const STYLES = `
  @page { margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    max-width: 760px; margin: 0 auto; padding: 28px 20px; color: #24302E; background: #FFFFFF;
    font: 13px/1.45 Nunito, ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere;
  }
  header { padding: 20px 24px; border-radius: 16px; background: #E3F5F2; }
  header div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; color: #0F766E; font-weight: 700; }
  h1 { margin: 8px 0 0; font-size: 30px; line-height: 1.2; }
  h2 { margin: 22px 0 8px; font-size: 16px; break-after: avoid; }
  p { margin: 0; }
  small, time, footer, .empty { color: #5C6663; font-size: 12px; font-weight: 400; }
  figure, .entry, .tiles, .daily, footer { margin: 0; break-inside: avoid; }
  .tiles { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(130px, 22%), 1fr)); gap: 8px; }
  .tiles div { padding: 10px 14px; border: 1px solid #E6E9E6; border-radius: 12px; }
  .tiles b { display: block; font-size: 18px; }
  .entry { display: grid; grid-template-columns: 56px 1fr; align-items: baseline; padding: 8px 0; border-top: 1px solid #E6E9E6; }
  .note { white-space: pre-wrap; }
  .chip { padding: 2px 8px; border-radius: 10px; font-size: 11px; font-weight: 700; white-space: nowrap; }
  .warn { color: #8A5300; background: #FFF3D6; }
  .info { color: #2F62AD; background: #E6EEFA; }
  .scroll { overflow-x: auto; }
  .chart { display: block; width: 100%; overflow: visible; fill: #5C6663; font-size: 11px; text-anchor: middle; }
  @media screen and (max-width: 520px) { .chart { font-size: 19px; } }
  figcaption, figcaption div { display: flex; flex-wrap: wrap; width: 100%; gap: 2px 10px; margin-top: 4px; color: #5C6663; font-size: 11px; }
  figcaption i { display: inline-block; width: 12px; height: 10px; margin-right: 5px; border-radius: 2px; }
  figcaption .line { width: 18px; height: 5px; border-top: 2px solid #24302E; border-radius: 0; }
  figcaption .threshold { border-top: 2px dashed #8A5300; }
  table { width: 100%; border-collapse: collapse; font-size: 11.5px; font-variant-numeric: tabular-nums; }
  th, td { padding: 2px 6px; border-bottom: 1px solid #E6E9E6; text-align: right; white-space: nowrap; }
  th:first-child { text-align: left; }
  thead th { color: #0F766E; vertical-align: bottom; }
  tbody th { font-weight: 400; }
  .incomplete { color: #5C5A55; background: #F0EFEB; }
  footer p { margin-bottom: 6px; }
  @media print { body { max-width: none; padding: 0; } .scroll { overflow: visible; } }
`;

const VALUE_AXIS = `
  {{#ticks}}
  <path d="M{{plot.left}} {{y}}H{{plot.right}}" stroke="#E6E9E6"/>
  <text x="{{plot.left}}" y="{{y}}" dx="-5" dy="4" text-anchor="end">{{label}}</text>
  {{/ticks}}
`;

const BAR_CHART = `
<figure>
  <h2>{{title}} <small>{{unit}}</small></h2>
  <svg class="chart" viewBox="0 0 700 190" role="img" aria-label="{{title}}, {{unit}}. The values are in the daily table.">
    {{#columns}}{{#isShaded}}<path d="M{{x}} {{plot.top}}h{{barWidth}}V{{plot.bottom}}H{{x}}Z" fill="#F0EFEB"/>{{/isShaded}}{{/columns}}
    {{#guide}}<path d="M{{plot.left}} {{lowY}}H{{plot.right}}V{{highY}}H{{plot.left}}Z" fill="#E3F5F2"/>{{/guide}}
    {{> valueAxis}}
    {{#columns}}
    {{#segments}}<rect x="{{x}}" y="{{y}}" width="{{barWidth}}" height="{{height}}" fill="{{color}}"/>{{/segments}}
    {{#hatch}}<rect x="{{x}}" y="{{y}}" width="{{barWidth}}" height="{{height}}" fill="url(#hatch)"/>{{/hatch}}
    {{#isMissing}}<text x="{{centerX}}" y="{{plot.bottom}}" dy="-4">×</text>{{/isMissing}}
    {{#symbols}}<text x="{{centerX}}" y="16" font-size="9">{{.}}</text>{{/symbols}}
    {{#dateLabel}}<text x="{{centerX}}" y="168" dy="1.2em">{{.}}</text>{{/dateLabel}}
    {{/columns}}
    {{#guide}}
    <path d="M{{plot.left}} {{baselineY}}H{{plot.right}}" stroke="#24302E" stroke-width="1.25"/>
    {{#thresholdY}}<path d="M{{plot.left}} {{thresholdY}}H{{plot.right}}" stroke="#8A5300" stroke-width="1.25" stroke-dasharray="5 4"/>{{/thresholdY}}
    {{/guide}}
  </svg>
  <figcaption>
    {{#layers}}<span><i style="background: {{color}}"></i>{{label}}</span>{{/layers}}
    <span><i class="incomplete"></i>Incomplete day</span><span>× No data</span>
    <span>▲ Reminder</span><span>● Note</span><span>◆ Danger</span>
    {{#guide}}
    <div>
      <span><i class="line"></i>Baseline {{baselineText}}</span>
      <span><i style="background: #E3F5F2"></i>Usual range {{rangeText}}</span>
      {{#thresholdY}}<span><i class="line threshold"></i>Warning level {{thresholdText}}</span>{{/thresholdY}}
    </div>
    {{/guide}}
  </figcaption>
</figure>
`;

const WEIGHT_CHART = `
<svg class="chart" viewBox="0 0 700 200" role="img" aria-label="{{title}} in {{unit}}. The values follow.">
  {{> valueAxis}}
  <polyline points="{{#points}}{{centerX}},{{y}} {{/points}}" fill="none" stroke="#0F766E" stroke-width="2"/>
  {{#points}}
  <circle cx="{{centerX}}" cy="{{y}}" r="4" fill="#0F766E"/>
  {{#dateLabel}}<text x="{{centerX}}" y="168" dy="1.2em">{{.}}</text>{{/dateLabel}}
  {{/points}}
</svg>
`;

export const REPORT_PARTIALS = {
  styles: STYLES,
  valueAxis: VALUE_AXIS,
  barChart: BAR_CHART,
  weightChart: WEIGHT_CHART,
};

export const REPORT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>{{dogName}}: health report, {{period}}</title>
<style>{{> styles}}</style>
</head>
<body>
<svg width="0" height="0" aria-hidden="true" style="position: absolute">
  <pattern id="hatch" width="5" height="5" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
    <rect width="3" height="5" fill="#FFFFFF"/>
  </pattern>
</svg>
<header>
  <div><span>Roamwell health report</span><span>{{period}}</span></div>
  <h1>{{dogName}}</h1>
  <p>{{dogDetails}}</p>
</header>
<main>
<h2>An average day <small>from {{validDayCount}} of {{days.length}} days</small></h2>
<div class="tiles">
  {{#tiles}}
  <div>{{label}}<b>{{value}}</b>{{#previousValue}}<small>Previous: {{.}}</small>{{/previousValue}}</div>
  {{/tiles}}
</div>

<h2>Changes noticed</h2>
{{#reminders}}
<div class="entry"><time>{{date}}</time><div>
  <p><b>{{title}}</b> <span class="chip {{severity}}">{{severityLabel}}</span></p>
  <p>{{message}}</p>
  <small>{{statusLabel}}. Compared with {{baselineDates}}.</small>
</div></div>
{{/reminders}}
{{^reminders}}<p class="empty">No reminders in this period.</p>{{/reminders}}
{{^hasBaseline}}<p class="empty">There are too few recent complete days to notice a change.</p>{{/hasBaseline}}

{{#charts}}{{> barChart}}{{/charts}}

<figure>
  <h2>Weight <small>{{weightChart.unit}}</small></h2>
  {{#weightChart}}{{> weightChart}}{{/weightChart}}
  <div class="tiles">{{#weightRows}}<div><time>{{date}}</time><b>{{value}}</b></div>{{/weightRows}}</div>
  {{^weightRows}}<p class="empty">No weight was recorded by the end of this period.</p>{{/weightRows}}
</figure>

<h2>Notes and events</h2>
{{#events}}
<div class="entry"><time>{{date}}</time><p class="note" dir="auto">{{label}}{{#isDanger}}: the collar detected a sudden sprint with signs of stress.{{/isDanger}}</p></div>
{{/events}}
{{^events}}<p class="empty">No notes in this period.</p>{{/events}}

<section class="daily">
<h2>Day by day <small>* incomplete</small></h2>
<div class="scroll"><table>
  <thead><tr>
    <th>Date</th><th>Collar<br>worn</th><th>Active<br>(min)</th><th>Walk<br>(min)</th><th>Run<br>(min)</th>
    <th>Jump<br>(min)</th><th>Steps</th><th>Rest</th><th>Longest<br>rest</th><th>Night<br>interruptions</th>
  </tr></thead>
  <tbody>
    {{#days}}
    <tr{{^isValid}} class="incomplete"{{/isValid}}><th scope="row">{{date}}{{^isValid}} *{{/isValid}}</th>{{#cells}}<td>{{.}}</td>{{/cells}}</tr>
    {{/days}}
  </tbody>
</table></div>
</section>
</main>
<footer>
  <h2>How to read this report</h2>
  <p>The collar labels each minute as rest, walk, run or jump. Active time is walk, run and jump together.
  Minutes off the dog count as neither. A day is incomplete until it ends, or with under {{minWearTime}} of
  data, and is then left out of averages.
  {{#previousDayCount}}“Previous” is the average from {{.}} of the 30 days before this period.{{/previousDayCount}}
  Night is 10 PM to 6 AM, and an interruption is activity between two stretches of rest. A day's
  interruptions and longest rest include the evening before.</p>
  <p>A baseline is this dog's own average for the dates given. It stays fixed while its reminder is open.
  These figures come from a motion sensor and are not a diagnosis.</p>
</footer>
</body>
</html>
`;

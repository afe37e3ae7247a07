import { CLINICAL } from '@/lib/drawing/figure';
import { planFigure, shownBy, signBadge } from '@/lib/drawing/planFigure';
import { planFileName } from '@/lib/report/fileNames';
import { html, type Html, userText } from '@/lib/report/html';
import type { ReportOptions } from '@/lib/report/options';
import { pageHeader, pageHtml } from '@/lib/report/page';
import type { Printable } from '@/lib/report/printable';
import { svg } from '@/lib/report/svg';
import { BODY_VIEWS, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { ComingUp, Step } from '@/lib/rules/sites/comingUp';
import { LIGHT } from '@/lib/theme';
import { dayText, type Locale, rangeText } from '@/lib/wording/dates';
import { keepOffs, NO_PLACE, stepDay, stepRemarks } from '@/lib/wording/planText';
import { linesOf, placeText, spotName, VIEW_NAMES } from '@/lib/wording/words';

import { planStyles } from './planStyles';

/** Page one has room for a few more than its usual rows, if that saves a page. */
const ROWS = { usual: 12, most: 16, onLaterPages: 20 };

/** With more lines of skin to keep off, they are set smaller. */
const FEW_HOLDS = 8;

function stepTable(plan: ComingUp, steps: Step[], locale: Locale): Html {
  function row(step: Step): Html {
    const { place, device } = step;
    const remarks = stepRemarks(step, shownBy(plan, step));
    const where = html`<b>${place ? ZONE_BY_ID[place.zoneId].label : NO_PLACE}</b>${place?.spot ? `, ${spotName(place.spot)}` : ''}`;
    return html`<tr><td>${svg(signBadge(step, LIGHT))}</td><td>${stepDay(step, locale, plan.now)}</td><td>${userText(device.name)}</td><td>${where}${remarks && html` <small>${remarks}</small>`}</td><td><span class="tick"></span></td></tr>`;
  }
  return html`<table><thead><tr><th class="number"></th><th class="due">Due</th><th class="device">Device</th><th>Where</th><th class="done">Done on, and where if not here</th></tr></thead><tbody>${steps.map(row)}</tbody></table>`;
}

function guidance(plan: ComingUp, locale: Locale): Html {
  const held = keepOffs(plan, locale);
  return html`<p><b>On now:</b>${plan.worn.map(({ device, placement }) => html` ${userText(device.name)}, ${placeText(placement).toLowerCase()}.`)}</p>
${plan.leftOut.length > 0 && html`<p><b>Not on, so left out:</b>${plan.leftOut.map(({ name }) => html` ${userText(name)}.`)}</p>`}
${held.length > 0 && html`<p class="${held.length > FEW_HOLDS ? 'many ' : ''}held"><b>Keep off:</b>${held.map(({ sign, text }) => html` ${svg(signBadge(sign, LIGHT))}&nbsp;${text}.`)}</p>`}
<p><b>Use each device's sites in order.</b> If one comes off early, go on to its next row.</p>`;
}

/** The plan for someone who has never seen the app. It holds no notes. */
export function planPrintable(
  plan: ComingUp,
  { name, paper }: Pick<ReportOptions, 'name' | 'paper'>,
  locale: Locale,
): Printable {
  const { steps, now, days } = plan;
  const from = locale.calendar.dayOf(now);
  const range = { from, to: from + days };
  const fileName = planFileName(range);
  const options = { name: linesOf(name).join(' '), reference: '', paper };
  const setup = { title: 'Where the next sites go', fileName, options, dates: rangeText(range) };

  const onPageOne = steps.length > ROWS.most ? ROWS.usual : steps.length;
  const later: Html[] = [];
  for (let start = onPageOne; start < steps.length; start += ROWS.onLaterPages)
    later.push(
      html`<section class="later">${stepTable(plan, steps.slice(start, start + ROWS.onLaterPages), locale)}</section>`,
    );

  const body = html`<section class="plan">${pageHeader(setup, `made ${dayText(from)}`)}
<div class="figures">${BODY_VIEWS.map((view) => html`<figure><figcaption>${VIEW_NAMES[view]}</figcaption>${svg(planFigure(plan, view, CLINICAL, LIGHT))}</figure>`)}</div>
<p class="caption">Drawn as you see the wearer. Left and right are their own.</p>
${guidance(plan, locale)}${stepTable(plan, steps.slice(0, onPageOne), locale)}
<footer>From the wearer's own log and settings; not medical advice.${later.length > 0 && ' The rows go on overleaf.'}</footer></section>${later}`;
  return { fileName, paper, html: (margins) => pageHtml(setup, margins, planStyles(paper), body) };
}

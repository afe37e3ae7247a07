import { CLINICAL } from '@/lib/drawing/figure';
import { forecastFigure, shownBy, signBadge } from '@/lib/drawing/forecastFigure';
import { planFileName } from '@/lib/report/fileNames';
import { html, type Html, userText } from '@/lib/report/html';
import type { ReportOptions } from '@/lib/report/options';
import { pageHeader, pageHtml } from '@/lib/report/page';
import type { Printable } from '@/lib/report/printable';
import { svg } from '@/lib/report/svg';
import { BODY_VIEWS } from '@/lib/rules/logbook/zones';
import type { Forecast, Step } from '@/lib/rules/sites/forecast';
import { sumOf } from '@/lib/rules/sumOf';
import { LIGHT } from '@/lib/theme';
import { dayText, type Locale, rangeText } from '@/lib/wording/dates';
import { keepOffs, stepDay, stepRemarks, stepZone } from '@/lib/wording/forecastText';
import { linesOf, placeText, spotName, VIEW_NAMES } from '@/lib/wording/words';

import { planStyles } from './planStyles';

/** Page one has room for a few more than its usual rows, if that saves a page. */
const ROWS = { usual: 12, most: 16, onLaterPages: 20 };

/** A longer list goes across the page, in smaller type. A pause can name many zones, so letters count too. */
const BESIDE_FIGURES = { devices: 3, holdLetters: 260 };

function stepTable(forecast: Forecast, steps: Step[], locale: Locale): Html {
  function row(step: Step): Html {
    const { place, device } = step;
    const remarks = stepRemarks(step, shownBy(forecast, step));
    const where = html`<b>${stepZone(step)}</b>${place?.spot ? `, ${spotName(place.spot)}` : ''}`;
    return html`<tr><td>${svg(signBadge(step, LIGHT))}</td><td>${stepDay(step, locale)}</td><td>${userText(device.name)}</td><td>${where}${remarks && html` <small>${remarks}</small>`}</td><td><span class="tick"></span></td></tr>`;
  }
  return html`<table><thead><tr><th class="number"></th><th class="due">Due</th><th class="device">Device</th><th>Where</th><th class="done">Date done (and place, if different)</th></tr></thead><tbody>${steps.map(row)}</tbody></table>`;
}

function overview(forecast: Forecast, locale: Locale): Html {
  const list = (title: string, items: Html[]): Html | false =>
    items.length > 0 &&
    html`<div class="facts"><b>${title}:</b>${items.map((item) => html` <span>${item}.</span>`)}</div>`;
  const held = keepOffs(forecast, locale);
  const keepOff = list(
    'Keep off',
    held.map(({ sign, text }) => html`${svg(signBadge(sign, LIGHT))}&nbsp;${text}`),
  );
  const onNow = list(
    'On now',
    forecast.worn.map(
      ({ device, placement }) => html`${userText(device.name)}, ${placeText(placement).toLowerCase()}`,
    ),
  );
  const leftOut = list(
    'Not on, so left out',
    forecast.leftOut.map(({ name }) => userText(name)),
  );
  const fewDevices = forecast.worn.length <= BESIDE_FIGURES.devices;
  const fewHolds = sumOf(held, ({ text }) => text.length) <= BESIDE_FIGURES.holdLetters;
  return html`<div class="top">${BODY_VIEWS.map((view) => html`<figure><figcaption>${VIEW_NAMES[view]}</figcaption>${svg(forecastFigure(forecast, view, CLINICAL, LIGHT))}</figure>`)}
<aside>${fewDevices && onNow}${fewHolds && keepOff}<p>Drawn as you see the wearer. Left and right are their own.</p></aside></div>
${!fewDevices && onNow}${!fewHolds && keepOff}${leftOut}
<p class="instruction"><b>Use each device's sites in order.</b> If one comes off early, go on to its next row.</p>`;
}

/** The plan for someone who has never seen the app. It holds no notes. */
export function planPrintable(
  forecast: Forecast,
  { name, paper }: Pick<ReportOptions, 'name' | 'paper'>,
  locale: Locale,
): Printable {
  const { steps, range } = forecast;
  const fileName = planFileName(range);
  const options = { name: linesOf(name).join(' '), reference: '', paper };
  const setup = { title: 'Where the next sites go', fileName, options, dates: rangeText(range) };

  const onPageOne = steps.length > ROWS.most ? ROWS.usual : steps.length;
  const later: Html[] = [];
  for (let start = onPageOne; start < steps.length; start += ROWS.onLaterPages)
    later.push(
      html`<section class="later">${stepTable(forecast, steps.slice(start, start + ROWS.onLaterPages), locale)}</section>`,
    );

  const body = html`<section class="plan${onPageOne > ROWS.usual ? ' tight' : ''}">${pageHeader(setup, `made ${dayText(range.from)}`)}
${overview(forecast, locale)}${stepTable(forecast, steps.slice(0, onPageOne), locale)}
<footer>From the wearer's own log and settings; not medical advice.${later.length > 0 && ' More rows follow.'}</footer></section>${later}`;
  return { fileName, paper, html: (margins) => pageHtml(setup, margins, planStyles(paper), body) };
}

import { describe, expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { ZONES } from '@/lib/rules/logbook/zones';
import { reportTrend } from '@/lib/rules/stats/trend';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { ABDOMEN, caseLog, isoAgo, logOf, NOW, pump, sensor, TODAY } from '@/test/support/logs';
import {
  findingsFor,
  findingsIn,
  pageOf,
  partOf,
  reportOf,
  summaryFor,
  summaryIn,
  TABLES,
  textOf,
  timelineOf,
} from '@/test/support/reports';
import { WORKED_OUT } from '@/test/support/workedOut';

import { pageOneHtml, reportHtml } from './document';
import { dataFileName, reportFileName } from './fileNames';
import { describeOptions, optionErrors, reportOptionsFrom } from './options';
import { contentSize, screenPageHeight } from './paper';
import { svg } from './svg';

const ARMS = ['arm-left', 'arm-right'];

describe.each(Object.entries(WORKED_OUT))('%s', (name, { findings, summary, score, rows, timelines }) => {
  const page = pageOf(caseLog(name));

  test('has its findings, its Summary and its score', () => {
    expect(findingsIn(page)).toEqual(findings);
    expect(summaryIn(page)).toEqual(summary);
    expect(textOf(page)).toContain(score);
  });

  test.each(Object.entries(rows))('has its %s', (table, expected) => {
    expect(TABLES[table](page).filter((row) => expected.includes(row))).toEqual(expected);
  });

  test.each(timelines)('draws the timeline of %s with its %s', (zone, layer, xs) => {
    expect(timelineOf(page, zone, layer)).toEqual(xs);
  });
});

describe('page one', () => {
  const header = (log, options) => textOf(pageOf(log, options).match(/<header>[^]*?<div class="top">/)[0]);

  test('says what it is, for whom and for when', () => {
    expect(
      header(caseLog('failing-sites'), {
        name: ' A.\nB. ',
        reference: '1 Feb 2015',
        question: 'Is the\nflank fine?',
      }),
    ).toBe(
      'Pump and sensor site reportA. B. · 1 Feb 2015 9 Oct 2026 – 6 Jan 2027 (90 days)Self-reported · made 6 Jan 2027 Question for this visit: Is the flank fine?',
    );
    expect(header(caseLog('failing-sites'), { reference: '7' })).toMatch(
      /reportName: _{30} · 7 9 Oct.*2027$/,
    );
  });

  test.each([
    [20, /^Began on 17 Dec\. Covers 4 of 21 days/],
    [89, /^Covers 4 of 90 days/],
  ])('of a log begun %i days ago says so only if that is within the range', (days, ending) => {
    expect(summaryFor(logOf([[pump, 'arm-left', days]])).Log).toMatch(ending);
  });

  test('has the legend in counts, a key to every sign, the score, the findings, room for a pen and the footer', () => {
    const page = pageOf(caseLog('rest-not-followed'));
    expect(textOf(page)).toMatch(
      /FrontRightLeft.*BackLeftRight.* Placements 012345 Sensors Mark Past mark Off, or mostly marked or paused Rotation compliance score.*98 of 100 The 90 days before: 100.*Worth a look.*Summary.*At this visitA Lump: abdomen lower-left, upper outer spot better same worse gone ____ mmC Lump: right upper buttock better same worse gone ____ mm Examined, nothing new New lump at _+ Zones to pause, and until when:/,
    );
    expect(textOf(partOf(page, 'below', 'footer'))).toBe(
      "Turned off: upper chest (both). Set Sensor Mark or pause in the zone Problem Score = 60% rested + 40% evenness; not a clinical measure. Early: under two thirds of the planned wear. Confirmed: the wearer said that it was still on. Left and right are the wearer's own.",
    );
    expect(page).toContain('<b>Lump, worse: abdomen lower-left, upper outer spot.</b>');
  });

  test('explains no word or sign that is not on it', () => {
    expect(textOf(pageOf(caseLog('four-even')))).not.toMatch(/Early|Confirmed|~|Sensor|Mark|Not rested|▼/);
  });

  test('of an ordinary log with two devices has at most 200 words outside the figures and the zone table', () => {
    const page = pageOneHtml(reportOf(caseLog('ordinary'), { name: 'A. B.' }), 'stylesheet');
    const text = textOf(page.replace(/<(head|figure|table)\b[^]*?<\/\1>/g, '').replaceAll('<', ' <'));
    expect(text).toContain('Nothing stands out in the log.');
    expect(text.split(' ').filter((word) => /[a-z\d]/i.test(word)).length).toBeLessThanOrEqual(200);
  });

  test('dates a device that began or stopped in the range', () => {
    expect(summaryFor(caseLog('set-then-pod'))).toMatchObject({
      'Pump set': expect.stringMatching(/^17 placed.*The last came off on 30 Nov\.$/),
      Pod: expect.stringMatching(/^13 placed since 30 Nov/),
    });
  });

  test('hatches the timeline for as long as a zone was held', () => {
    const page = pageOf(caseLog('rest-not-followed'));
    const held = (zone) => timelineOf(page, zone, 'held').slice(0, 2);
    // The pause ran from 5 days and 13 hours into the range, for 56 days. The lump is held until now.
    expect(['Left front thigh', 'Abdomen lower-left', 'Abdomen upper-left'].map(held)).toEqual([
      [18.6, 166.7],
      [18.6, 240.7],
      [],
    ]);
  });

  test('with nothing to say, says so in one line', () => {
    expect(findingsFor(caseLog('four-even'))).toEqual(['Nothing stands out in the log.']);
  });

  test('is all that there is for an empty range, and is what the preview shows', () => {
    const page = pageOf(logOf());
    expect([findingsIn(page), page.includes('class="list"'), page.includes('class="score"')]).toEqual([
      ['No placement was logged in this range.'],
      false,
      false,
    ]);
    expect(textOf(page)).not.toMatch(/Mark |30-day|Turned off|Began/);
    const report = reportOf(caseLog('failing-sites'));
    expect(reportHtml(report, 'printer').replace(/<section class="list">[^]*<\/section>/, '')).toBe(
      pageOneHtml(report, 'printer'),
    );
  });

  test('names zones that have no row by why, and gives one to any that was worn or marked', () => {
    const log = logOf(
      [
        [sensor, 'arm-left', 200, 190],
        [pump, 'chest-left', 5, 2, 'a note'],
        [pump, 'thigh-front-left', 2, null, ' '],
      ],
      {
        devices: [pump, { ...sensor, archived: true }],
        only: [...ARMS, ...ABDOMEN.slice(0, 2), 'thigh-front-left'],
        zones: Object.fromEntries(ARMS.map((id) => [id, { allowedKinds: ['sensor'] }])),
        marks: [['scar', 'abdomen-upper-left', 300]],
      },
    );
    const page = pageOf(log);
    expect(TABLES.zones(page).map((row) => row.split('|')[0])).toEqual([
      'Zone',
      'Left front thigh',
      'Left upper chest (off)',
      'Abdomen upper-left (marked)',
    ]);
    expect(textOf(partOf(page, 'footnotes', 'p'))).toMatch(
      /^No use logged: abdomen upper-right\. Turned off: right upper chest, .*buttock \(both\)\. Not chosen for what was worn: back of arm \(both\)\.$/,
    );
    expect([textOf(page).includes('Turned off: back'), page.match(/class="unused"/g).length]).toEqual([
      false,
      1,
    ]);
  });

  test('lists the devices in use or used, the most used first', () => {
    const devices = [
      { ...pump, archived: true },
      { ...pump, id: 'old', name: 'Old', archived: true },
      { ...pump, id: 'on', name: 'On', archived: true },
      { ...sensor, id: 'idle', name: 'Idle' },
      sensor,
    ];
    const log = logOf(
      [
        [devices[2], 'chest-left', 99],
        [pump, 'arm-left', 30, 27],
        [sensor, 'arm-right', 20, 11],
        [sensor, 'arm-right', 11, 1],
      ],
      { devices },
    );
    expect(Object.entries(summaryFor(log)).slice(0, -2)).toEqual([
      [
        'Sensor',
        '2 placed since 17 Dec, usually worn 9.5 d of 10 planned. 1 went on skin rested less than 14 d. No problem noted. The last came off on 5 Jan.',
      ],
      [
        'Pump set',
        '1 placed since 7 Dec, worn 3.0 d of 3 planned. On skin rested 14 d. No problem noted. The last came off on 10 Dec.',
      ],
      [
        'On',
        'None placed in this range. Last logged on 29 Sep 2026 (left upper chest), and may have been changed since.',
      ],
      ['Idle', 'None placed in this range.'],
    ]);
  });

  test('gives a range of years a trend of at most 30 points, ending on its last day', () => {
    const { points } = reportTrend(
      reportOf(simulateLog({ count: 1900, seed: 1, now: NOW }), { range: daysEndingOn(TODAY, 2940) }).summary,
    );
    expect([points.length, points.at(-1).day, points[1].day - points[0].day]).toEqual([30, TODAY, 98]);
  });
});

describe('the report says nothing untrue about', () => {
  const pod = { ...pump, id: 'pod', name: 'Pod' };

  test('a sensor placed the day before the range', () => {
    const page = pageOf(
      logOf(
        [
          [sensor, 'arm-left', 90, 80, { problems: ['bled'] }],
          [sensor, 'arm-right', 80, 70],
        ],
        { only: [...ARMS, 'chest-left'], devices: [{ ...sensor, archived: true }] },
      ),
    );
    expect(textOf(page)).toContain('No use logged: left upper chest.');
    expect([
      timelineOf(page, 'Back of left arm', 'sensors'),
      timelineOf(page, 'Back of left arm', 'problems'),
    ]).toEqual([[4], []]);
    expect(TABLES.zones(page)).toContain('Back of left arm|0|0%||—|8 Oct 2026');
  });

  test('two types of set worn in turn', () => {
    const log = logOf(
      Array.from({ length: 12 }, (_, index) => [
        index % 6 < 3 ? pump : pod,
        ZONES[index].id,
        36 - 3 * index,
        33 - 3 * index,
      ]),
      { devices: [pump, pod] },
    );
    expect(summaryFor(log).Log).toBe('Began on 1 Dec. Covers all 37 days.');
  });

  test('a range that ends in the middle of a gap', () => {
    const log = logOf(
      [
        [pump, 'arm-left', 63, 60.5],
        [pump, 'arm-right', 1],
      ],
      { only: ['arm-left'] },
    );
    expect(findingsFor(log, { range: { from: TODAY - 63, to: TODAY - 51 } })).toEqual([
      '• Much is missing from the log of sets: 10 of 13 days.',
    ]);
  });

  test('rests of 13.7 days against 14', () => {
    const page = pageOf(
      logOf(
        [
          [pump, 'arm-left', 40, 37],
          [pump, 'arm-left', 23.29, 20.29],
          [pump, 'arm-left', 6.58, 3.58],
        ],
        { only: ['arm-left'] },
      ),
    );
    expect([summaryIn(page)['Pump set'], TABLES.zones(page)[1]]).toEqual([
      expect.stringContaining('2 went on skin rested less than 14 d.'),
      'Back of left arm|3|100%||13.7 d|30 Dec',
    ]);
    expect(
      TABLES.placements(page)
        .slice(1)
        .map((row) => row.split('|')[6]),
    ).toEqual(['first use', '13 d ▼', '13 d ▼']);
    expect(timelineOf(page, 'Back of left arm', 'unrested')).toEqual(
      timelineOf(page, 'Back of left arm', 'sets').slice(1),
    );
  });

  test('a set on an arm whose old sensor was never closed', () => {
    const page = pageOf(
      logOf(
        [
          [sensor, 'arm-left', 156],
          [pump, 'arm-left', 1],
        ],
        { only: ['arm-left'] },
      ),
    );
    expect(TABLES.placements(page)[2]).toBe(
      '5 Jan 2027, 12:00 pm|still on|1.0 d|Pump set|Back of left arm||earlier one never closed|',
    );
    expect(findingsIn(page)).toEqual(['• Much is missing from the log of sensors: all 90 days.']);
    expect(textOf(page)).toMatch(/~145 d.*~ counts from an estimated end/);
  });

  test('a placement that ran past twice its plan', () => {
    const log = logOf(
      [
        [pump, 'arm-left', 40, 33],
        [pump, 'arm-right', 33, 25],
        [pump, 'chest-left', 25, 20.5],
        [pump, 'chest-right', 20.5, 15.5],
      ],
      { only: ARMS, devices: [{ ...pump, archived: true }] },
    );
    expect(summaryFor(log)).toMatchObject({
      'Pump set': expect.stringMatching(
        /usually worn 4.8 d.* 2 stayed on .*\(longest 5.0 d, none confirmed\)/,
      ),
      Log: expect.stringContaining('Covers 16 of 41 days.'),
    });
  });

  test('an end that is an estimate', () => {
    const rows = TABLES.placements(
      pageOf(
        logOf([
          [pump, 'arm-left', 21, 18, { endEstimated: true }],
          [pump, 'arm-left', 0],
        ]),
      ),
    );
    expect(rows.slice(1)).toEqual([
      '16 Dec 2026, 12:00 pm|about 19 Dec 2026, 12:00 pm|about 3.0 d|Pump set|Back of left arm||first use|',
      '6 Jan 2027, 12:00 pm|still on|0 min|Pump set|Back of left arm||about 18 d|',
    ]);
  });
});

describe('the list', () => {
  const noteIn = (note) =>
    pageOf(logOf([[pump, 'arm-left', 1, null, note]])).match(/class="note"[^>]*>([^<]*)/)?.[1];
  const tableSizes = (fields) =>
    pageOf(logOf(Array.from({ length: 17 }, (_, index) => [pump, 'arm-left', 17 - index, null, fields])))
      .split('class="whole"')
      .slice(1)
      .map((table) => table.match(/<tr><td>/g).length);

  test("keeps a note's lines, and runs 120 short ones together", () => {
    expect([noteIn('a\r\n\r\nb\nc\nd'), noteIn('ok\n'.repeat(120))]).toEqual([
      'a\nb\nc\nd',
      Array(120).fill('ok').join(' / '),
    ]);
  });

  test('is cut into tables of about 15 lines', () => {
    expect([{}, { note: 'x'.repeat(71) }, { problems: ['blocked', 'painful'] }].map(tableSizes)).toEqual([
      [15, 2],
      [5, 5, 5, 2],
      [7, 7, 3],
    ]);
  });

  test('says which marks a placement left', () => {
    const marks = ['lump', 'bruise'].map((kind) => [kind, 'arm-left', 2, null, { placementId: 'p0' }]);
    expect(
      TABLES.placements(pageOf(logOf([[pump, 'arm-left', 5, 2, { problems: ['bled'] }]], { marks })))[1],
    ).toMatch(/\|Bled\. Found: lump, bruise\.$/);
  });

  test('names its range and its time zone', () => {
    expect(textOf(partOf(pageOf(caseLog('four-even')), 'placements', 'p'))).toBe(
      'Every placement, 9 Oct 2026 – 6 Jan 2027 Times are in America/New York.',
    );
  });

  test('starts with a set that was placed the day before the range and blocked in it, as not counted', () => {
    const page = pageOf(
      logOf([
        [pump, 'arm-left', 90, 88, { problems: ['blocked'] }],
        [pump, 'arm-right', 88, 85],
      ]),
    );
    expect(TABLES.placements(page)[1]).toMatch(
      /^8 Oct 2026.*\|Before the range: not counted\. Blocked or leaking\.$/,
    );
    expect(summaryIn(page)['Pump set']).toMatch(/^1 placed/);
  });
});

test("users' text stays text, and the page needs nothing from outside", () => {
  const attack = `<img src=x>"'&`;
  const log = logOf([[pump, 'arm-left', 40, 1, attack]], {
    devices: [{ ...pump, name: attack }],
    marks: [['lump', 'arm-left', 1, null, { note: attack }]],
    pauses: [[['arm-left'], 1, null, { note: attack }]],
  });
  const page = pageOf(log, { name: attack, reference: attack, question: attack });
  expect(page).toContain('<bdi>&lt;img src=x&gt;&quot;&#39;&amp;</bdi>');
  expect(page).toContain('content: "\\3c img\\20 src\\3d x\\3e \\22 \\27 \\26 ');
  expect(page).not.toMatch(/<img|<script|<link|url\(|https?:/);
});

test.each([
  ['stylesheet', 'a4', true, 'A4', 35.5],
  ['printer', 'letter', false, 'Letter', 24.5],
])('margins from the %s, on %s', (source, paper, hasPageRule, name, margin) => {
  const page = reportHtml(reportOf(logOf(), { paper }), source);
  expect([
    page.includes(`@page { size: ${name}; margin: 36pt`),
    page.includes(`padding: 24px ${margin}px`),
  ]).toEqual([hasPageRule, true]);
  expect([contentSize(paper), screenPageHeight(paper)]).toEqual(
    paper === 'a4' ? [{ width: 653, height: 962 }, 1010] : [{ width: 675, height: 900 }, 948],
  );
});

test('a drawing becomes SVG', () => {
  const paths = [
    { d: 'M0 0', fill: 'red', stroke: 'blue', strokeWidth: 2, dashes: '1 1', name: 'n' },
    { d: 'M1 1' },
  ];
  const labels = [true, false].map((bold) => ({
    text: '<',
    x: 1,
    y: 2,
    size: 3,
    color: 'red',
    anchor: 'end',
    bold,
  }));
  expect(svg({ width: 5, height: 6, paths, labels }).markup).toBe(
    '<svg width="5" height="6" viewBox="0 0 5 6" stroke-linecap="round" stroke-linejoin="round"><path d="M0 0" fill="red" stroke="blue" stroke-width="2" stroke-dasharray="1 1" data-name="n"/><path d="M1 1" fill="none" stroke="none" stroke-width="0"/>' +
      [700, 400]
        .map(
          (weight) =>
            `<text x="1" y="2" font-size="3" fill="red" text-anchor="end" font-weight="${weight}">&lt;</text>`,
        )
        .join('') +
      '</svg>',
  );
});

describe('the options', () => {
  const optionsOf = (prefs, region = null) => reportOptionsFrom({ ...logOf().prefs, ...prefs }, region, NOW);

  test.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['GB', 'a4'],
    [null, 'a4'],
  ])('in %s start with no name, with notes, on %s', (region, paper) => {
    expect(optionsOf({}, region)).toEqual({ name: '', reference: '', question: '', notes: true, paper });
  });

  test('are remembered, and a question for 7 days', () => {
    const prefs = (days) => ({
      reportName: 'A',
      reportReference: 'B',
      reportNotes: false,
      reportPaper: 'letter',
      reportQuestion: { text: 'C?', typedAt: isoAgo(days) },
    });
    expect(optionsOf(prefs(6.99))).toEqual({
      name: 'A',
      reference: 'B',
      question: 'C?',
      notes: false,
      paper: 'letter',
    });
    expect(optionsOf(prefs(7)).question).toBe('');
  });

  test('say what is included', () => {
    const blank = { ...optionsOf({}), name: ' ', reference: ' ', question: ' ' };
    expect([
      describeOptions(blank),
      describeOptions({ name: 'A', reference: 'B', question: 'C', notes: false }),
    ]).toEqual(['No name · With notes', 'A · B · A question · No notes']);
  });

  test('name the one that is too long', () => {
    const errorsAt = (more) =>
      optionErrors({
        name: 'x'.repeat(60 + more),
        reference: 'x'.repeat(60 + more),
        question: 'x'.repeat(200 + more),
      });
    expect([errorsAt(0), Object.values(errorsAt(1))]).toEqual([
      {},
      ['The name', 'The date of birth or record number', 'The question'].map(
        (what, index) => `${what} must be text of at most ${index < 2 ? 60 : 200} characters`,
      ),
    ]);
  });
});

test('files are named after the range or the day', () => {
  expect([reportFileName(daysEndingOn(TODAY, 90), 'csv'), dataFileName('backup', TODAY)]).toEqual([
    'site-rotation-2026-10-09-to-2027-01-06.csv',
    'site-rotation-backup-2027-01-06.json',
  ]);
});

test('the table of marks is in the order that they were noted, however they were entered', () => {
  const marks = [
    ['rash', 'arm-left', 5],
    ['scar', 'arm-right', 50],
  ];
  expect(
    TABLES.marks(pageOf(logOf([], { marks })))
      .slice(1)
      .map((row) => row.split('|')[2]),
  ).toEqual(['Scar', 'Rash']);
});

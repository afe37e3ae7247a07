import { describe, expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { ZONES } from '@/lib/rules/logbook/zones';
import { reportTrend } from '@/lib/rules/stats/trend';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { ABDOMEN, caseLog, isoAgo, logOf, NOW, pump, sensor, TODAY } from '@/test/support/logs';
import { findingsIn, pageOf, partOf, reportOf, TABLES, textOf, timelineOf } from '@/test/support/reports';
import { WORKED_OUT } from '@/test/support/workedOut';

import { pageOneHtml, reportHtml } from './document';
import { dataFileName, reportFileName } from './fileNames';
import { describeOptions, optionErrors, reportOptionsFrom } from './options';
import { contentSize, screenPageHeight } from './paper';
import { countNotes } from './report';
import { spreadsheetCsv } from './spreadsheet';
import { svg } from './svg';

const ARMS = ['arm-left', 'arm-right'];
const findingsFor = (...args) => findingsIn(pageOf(...args));

describe.each(Object.entries(WORKED_OUT))('%s', (name, { findings, score, rows, timelines }) => {
  const page = pageOf(caseLog(name));

  test('has its findings and its score', () => {
    expect(findingsIn(page)).toEqual(findings);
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
      'Pump and sensor site reportA. B. · 1 Feb 2015 9 Oct 2026 – 6 Jan 2027 (90 days) 42 placements · made 6 Jan 2027 For this visit: Is the flank fine?',
    );
    expect(header(caseLog('failing-sites'), { reference: '7' })).toMatch(/report7 9 Oct.*2027$/);
  });

  test.each([
    [20, /2027 The log began 17 Dec\.$/],
    [89, /2027$/],
  ])('of a log begun %i days ago says so only if that is within the range', (days, ending) => {
    expect(header(logOf([[pump, 'arm-left', days]]))).toMatch(ending);
  });

  test('has the findings before the score, the legend in counts, the key and the footer', () => {
    const page = pageOf(caseLog('failing-sites'));
    expect(textOf(page)).toMatch(
      /^site-rotation-2026-10-09-to-2027-01-06 .*FrontRightLeft.*BackLeftRight.* Placements 012345–6Mark ?Worth a look.*Rotation compliance score99 of 100The 90 days before: 100 30-day score050100/,
    );
    expect(textOf(partOf(page, 'below', 'footer'))).toBe(
      "Infusion set Sensor Not rested Problem Turned off: upper chest (both). Zones with notes: back of right arm.The log is self-reported, and the score is not a clinical measure. Score = 60% placements into rested skin (by spot, where one was recorded) + 40% evenness over the zones that are on today. Early: under two thirds of the planned wear. Long: over a day past it. Left and right are the wearer's own.",
    );
    expect(page).toMatch(/<b>Abdomen lower-left:<\/b> <b>lump<\/b> at the/);
  });

  test('with nothing to say, says so in one line', () => {
    expect(findingsFor(caseLog('four-even'))).toEqual(['• Nothing stands out in this range.']);
  });

  test('is all that there is for an empty range, and is what the preview shows', () => {
    const page = pageOf(logOf());
    expect([findingsIn(page), page.includes('class="list"'), page.includes('class="score"')]).toEqual([
      ['• No placement was logged in this range.'],
      false,
      false,
    ]);
    expect(textOf(page)).not.toMatch(/Mark|30-day|Turned off|began/);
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
      'Abdomen upper-right',
      'Abdomen upper-left (avoided) A',
    ]);
    expect(textOf(partOf(page, 'footnotes', 'p'))).toMatch(
      /^Turned off: right upper chest, .*buttock \(both\)\. Not chosen for these devices: back of arm \(both\)\. Zones with notes: left upper chest\.$/,
    );
    expect([textOf(page).includes('Turned off: back'), page.match(/class="unused"/g).length]).toEqual([
      false,
      2,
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
    expect(TABLES.devices(pageOf(log)).slice(1)).toEqual([
      'Sensor|2|9.5 d of 10 d|14 d|0|0|0|1|Not on',
      'Pump set|1|3.0 d of 3 d|14 d|0|0|0|0|Archived',
      'On|0|— of 3 d|14 d|0|0|0|0|Left upper chest',
      'Idle|0|— of 10 d|14 d|0|0|0|0|Not on',
    ]);
  });

  test('moves the least-used rows to page two when there are too many, and loses none', () => {
    const devices = Array.from({ length: 40 }, (_, index) => ({
      ...pump,
      id: `d${index}`,
      name: `Set ${index}`,
    }));
    const page = pageOf(
      logOf([[pump, 'calf-right', 1]], { only: ZONES.map(({ id }) => id), devices: [...devices, pump] }),
    );
    const overflow = partOf(page, 'overflow', 'div');
    const [kept, moved] = [page, overflow].map((part) => [
      TABLES.devices(part).length - 1,
      TABLES.zones(part).length - 1,
    ]);
    expect([kept[0] + moved[0], kept[1], moved[1]]).toEqual([41, 16, 10]);
    expect(textOf(page)).toContain(`${moved[0]} more devices and 10 more zones on page 2.`);
    expect([TABLES.zones(page)[1], TABLES.devices(page)[1]]).toEqual([
      expect.stringMatching(/^Right calf/),
      expect.stringMatching(/^Pump set/),
    ]);
  });

  test('gives a range of years a trend of at most 60 points, ending on its last day', () => {
    const { points } = reportTrend(
      reportOf(simulateLog({ count: 1900, seed: 1, now: NOW }), { range: daysEndingOn(TODAY, 2940) }).summary,
    );
    expect([points.length, points.at(-1).day, points[1].day - points[0].day]).toEqual([60, TODAY, 49]);
  });
});

describe('a zone is worth a look', () => {
  const bled = { problems: ['bled'] };
  const letters = (placements, marks) =>
    reportOf(logOf(placements, { marks })).findings.zones.map(({ usage }) => usage.zone.id);

  test.each([
    [
      'for 2 problems',
      [
        [pump, 'arm-left', 60, 57, bled],
        [pump, 'arm-left', 30, 27, bled],
      ],
      true,
    ],
    [
      'for 2 early removals',
      [
        [pump, 'arm-left', 60, 59],
        [pump, 'arm-left', 30, 29],
      ],
      true,
    ],
    [
      'for 2 that were not rested',
      [
        [pump, 'arm-left', 9],
        [pump, 'arm-left', 6],
        [pump, 'arm-left', 3],
      ],
      true,
    ],
    [
      'not for one of each',
      [
        [pump, 'arm-left', 9, 8, bled],
        [pump, 'arm-left', 3],
      ],
      false,
    ],
  ])('%s', (_, placements, expected) => {
    expect(letters(placements)).toEqual(expected ? ['arm-left'] : []);
  });

  test('in this order: a lump, the most trouble, another mark, the label; and only four get a letter', () => {
    const twice = (zoneId, start, fields, days = 3) => [
      [pump, zoneId, start, start - days, fields],
      [pump, zoneId, start - 40, start - 40 - days, fields],
    ];
    const placements = [
      ...twice('chest-right', 88, bled),
      ...twice('chest-left', 84, bled),
      ...twice('thigh-front-right', 80, bled),
      ...twice('thigh-outer-right', 76, bled, 1),
    ].sort((a, b) => b[2] - a[2]);
    const log = logOf(placements, {
      marks: [
        ['rash', 'thigh-front-right', 9],
        ['rash', 'buttock-left', 9],
        ['lump', 'buttock-right', 9],
        ['lump', 'arm-left', 200, 100],
      ],
    });
    const { zones, moreZones } = reportOf(log).findings;
    expect(zones.map(({ letter, usage }) => `${letter} ${usage.zone.id}`)).toEqual([
      'A buttock-right',
      'B thigh-outer-right',
      'C thigh-front-right',
      'D chest-left',
    ]);
    expect(moreZones.map(({ id }) => id)).toEqual(['chest-right', 'buttock-left']);
    expect(findingsFor(log)[4]).toBe('• 2 more zones worth a look: right upper chest, left upper buttock.');
  });

  test('counting placements that were not rested as trouble too', () => {
    expect(
      letters([
        [pump, 'arm-left', 80, 79],
        [pump, 'arm-left', 50, 49],
        ...[12, 9, 6, 3].map((days) => [pump, 'arm-right', days]),
      ]),
    ).toEqual(['arm-right', 'arm-left']);
  });

  test.each([
    [['/upper', '/upper'], [], ['upper']],
    [['/upper', '/lower'], [], []],
    [['/upper', ''], [], []],
    [['', ''], [], []],
    [
      ['/upper', '/upper'],
      ['/middle', '/lower', ''],
      ['middle', 'lower'],
    ],
  ])('with trouble on %j and marks on %j, and its letter points to %j', ([first, second], marked, spots) => {
    const placements = [
      [pump, 'arm-left/middle', 80, 77],
      [pump, `arm-left${first}`, 60, 59],
      [pump, `arm-left${second}`, 30, 27, bled],
      [pump, `arm-left${second}`, 9, 6, bled],
    ];
    const log = logOf(placements, { marks: marked.map((spot) => ['rash', `arm-left${spot}`, 1]) });
    expect(reportOf(log).findings.zones[0].spots).toEqual(spots);
  });

  test('in words, for a pump and a sensor', () => {
    expect(
      findingsFor(caseLog('two-devices'))
        .slice(0, 2)
        .map((line) => line.replace(/ \d+ of \d+ came off early\./, '')),
    ).toEqual([
      'A Abdomen lower-left: 9 of 11 not rested, avg. rest 5 d.',
      'B Abdomen upper-left: 5 of 7 not rested, avg. rest 9 d.',
    ]);
  });

  test('with problems set against the same kind elsewhere, the commonest first', () => {
    const log = logOf([
      [pump, 'arm-right', 70, 67, bled],
      [pump, 'arm-left', 60, 57, { problems: ['painful', 'bled'] }],
      [pump, 'arm-left', 30, 27, bled],
      [sensor, 'arm-left', 9],
    ]);
    expect(findingsFor(log)[0]).toBe(
      'A Back of left arm: 2 of 2 sets here had a problem (bled 2, painful 1), against 1 of 1 elsewhere.',
    );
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
    expect(findingsIn(page)).toEqual(['• Not used: left upper chest.']);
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
    expect(findingsFor(log).join()).not.toContain('Gap');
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
      '• Gap in the log: no set logged for 10 d from 7 Nov.',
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
    expect([findingsIn(page)[0], TABLES.zones(page)[1]]).toEqual([
      'A Back of left arm: 2 of 3 not rested, avg. rest 13.7 d.',
      'Back of left arm A|3|3|0|100%||13.7 d|30 Dec',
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
    expect(TABLES.placements(page)[1]).toBe(
      '5 Jan 2027, 12:00 pm|still on|1.0 d|Pump set|Back of left arm||earlier one never closed|',
    );
    expect(findingsIn(page)).toEqual([
      '• A sensor from 3 Aug 2026 has been on for 156 d, or a change not logged.',
    ]);
    expect(textOf(page)).toMatch(/≈145 d.*≈ takes a due time/);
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
    expect(findingsFor(log)).toEqual([
      '• 2 sets stayed on over a day past the plan: the longest 5.0 d against 3 planned. A set from 4 Dec was on for 8 d, or a change not logged; and 1 more.',
    ]);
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
    pageOf(logOf(Array.from({ length: 17 }, (_, index) => [pump, 'arm-left', 60 - index, null, fields])))
      .split('class="whole"')
      .slice(1)
      .map((table) => table.match(/<tbody>/g).length);

  test("keeps a note's lines, and runs 120 short ones together", () => {
    expect([noteIn('a\r\n\r\nb\nc\nd'), noteIn('ok\n'.repeat(120))]).toEqual([
      'a\nb\nc\nd',
      Array(120).fill('ok').join(' / '),
    ]);
  });

  test('is cut into tables of about 15 lines', () => {
    expect([{}, { note: 'x'.repeat(71) }, { problems: ['bled', 'painful'] }].map(tableSizes)).toEqual([
      [15, 2],
      [5, 5, 5, 2],
      [7, 7, 3],
    ]);
  });

  test('names the wearer and the time zone again, for a page that is read alone', () => {
    const intro = (options) => textOf(partOf(pageOf(caseLog('four-even'), options), 'placements', 'p'));
    expect(intro({ name: 'A. B.' })).toMatch(
      /^Every placement, 9 Oct 2026 – 6 Jan 2027 A\. B\. · Times are in America\/New York\./,
    );
    expect(intro()).toMatch(/2027 Times are in/);
  });
});

test("users' text stays text, and the page needs nothing from outside", () => {
  const attack = `<img src=x>"'&`;
  const log = logOf([[pump, 'arm-left', 40, 1, attack]], {
    devices: [{ ...pump, name: attack }],
    marks: [['lump', 'arm-left', 1, null, { note: attack }]],
  });
  const page = pageOf(log, { name: attack, reference: attack, question: attack });
  expect(page).toContain('<bdi>&lt;img src=x&gt;&quot;&#39;&amp;</bdi>');
  expect(page).not.toMatch(/<img|<script|<link|url\(|https?:/);
});

test('with notes off, no note of a placement or a mark is in any file', () => {
  const log = caseLog('failing-sites');
  const files = (notes) => [
    textOf(pageOf(log, { notes })),
    spreadsheetCsv(reportOf(log, { notes }), log.skinMarks),
  ];
  expect(files(true).map((file) => [/itchy/.test(file), /pool/.test(file)])).toEqual([
    [true, true],
    [false, true],
  ]);
  expect(files(false).join()).not.toMatch(/itchy|pool|\bnotes?\b/i);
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
    const count = countNotes(reportOf(caseLog('failing-sites')).summary);
    const blank = { ...optionsOf({}), name: ' ', reference: ' ', question: ' ' };
    expect([
      describeOptions(blank, count),
      describeOptions(blank),
      describeOptions({ name: 'A', reference: 'B', question: 'C', notes: false }, count),
    ]).toEqual(['No name · 2 notes', 'No name · With notes', 'A · B · A question · No notes']);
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
      .map((row) => row.split('|')[1]),
  ).toEqual(['Scar', 'Rash']);
});

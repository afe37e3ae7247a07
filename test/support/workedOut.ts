/** What the 90-day reports of two cases must say, worked out from the files and not from the app's output. */
export const WORKED_OUT = {
  'failing-sites': {
    findings: [
      'A Abdomen lower-left: lump at the upper outer spot, noted 30 Dec, still avoided. 5 of 6 sets here had a problem (high glucose 4, blocked or leaking 1), against 0 of 26 elsewhere. 5 of 6 came off early.',
      'B Back of right arm: rash, noted 17 Nov, avoided until 1 Dec. 1 of 2 sensors here had a problem (fell off), against 0 of 8 elsewhere.',
      '• 3 sets and 2 sensors stayed on over a day past the plan: the longest set 4.8 d against 3 planned, sensor 11.3 d against 10 planned.',
      '• 6 placements came off early, 5 of them at A.',
    ],
    score:
      '42 of 42 rested by spot, 41 by zone. Planned rest: sets 10 d, then 14 d from 9 Nov; sensors 14 d. Evenness over 18 enabled zones: 97%.',
    rows: {
      devices: [
        'Device|Count|Median wear|Planned rest|Early|Long|Problem|Not rested|On now',
        'Pump set|32|3.0 d of 3 d|10–14 d|5|3|5|0|Abdomen upper-left',
        'Sensor|10|9.7 d of 10 d|14 d|1|2|1|0|Back of left arm',
      ],
      zones: [
        'Zone|Count|Sets|Sensors|Share|Problem|Zone rest|Last used',
        'Abdomen lower-left A|6|6|0|14%|5|17 d|30 Dec',
        'Back of right arm B|2|0|2|5%|1|25 d|28 Nov',
        'Right flank|2|2|0|5%||49 d|30 Nov',
        'Abdomen upper-right|1|1|0|2%||49 d|17 Nov',
      ],
      marks: [
        'Noted|Mark|Zone|Spot|Avoided until',
        '17 Nov 2026|Rash|Back of right arm|whole zone|1 Dec 2026',
        'itchy under the tape',
        '30 Dec 2026|Lump|Abdomen lower-left|upper outer|not cleared',
      ],
      placements: [
        'Placed|Removed|Worn|Device|Zone|Spot|Rest before|Problem',
        '9 Nov 2026, 7:12 am|9 Nov 2026, 9:36 pm|14 h|Pump set|Abdomen lower-left|upper outer|15 d|High glucose',
        '14 Dec 2026, 12:00 pm|15 Dec 2026, 2:24 am|14 h|Pump set|Abdomen lower-left|upper outer|17 d|High glucose',
      ],
    },
    // 238 units for 90 days and an hour. A cross stands 3.4 after the start of a set that lasted 14 hours.
    timelines: [
      ['Abdomen lower-left', 'sets', [12.8, 45.1, 86.8, 133.4, 179.9, 221.6]],
      ['Abdomen lower-left', 'problems', [48.5, 90.2, 136.8, 183.3, 225]],
      ['Abdomen lower-left', 'unrested', []],
      ['Back of right arm', 'sensors', [33.1, 138.5]],
    ],
  },
  'abdomen-only': {
    findings: [
      'A Abdomen upper-right: lump at the lower outer spot, noted 29 Aug 2026, avoided until 27 Nov.',
      'B Abdomen lower-left: lump at the upper inner spot, noted 29 Aug 2026, still avoided.',
      'C Abdomen lower-right: bruise, noted 31 Dec, avoided until 14 Jan 2027.',
      '• 2 placements came off early.',
    ],
    score: '33 of 33 rested by spot, 0 by zone. Planned rest: 14 d. Evenness over 4 enabled zones: 100%.',
    rows: {
      devices: ['Pump set|33|2.7 d of 3 d|14 d|2|0|0|0|Abdomen upper-right'],
      zones: [
        'Zone|Count|Share|Problem|Zone rest|Last used',
        'Abdomen upper-right A|9|27%||8 d|4 Jan',
        'Abdomen upper-left|8|24%||9 d|1 Jan',
        'Abdomen lower-left B|8|24%||8 d|27 Dec',
        'Abdomen lower-right C|8|24%||8 d|30 Dec',
      ],
      marks: [
        '29 Aug 2026|Lump|Abdomen lower-left|upper inner|not cleared',
        'found at the clinic',
        '29 Aug 2026|Lump|Abdomen upper-right|lower outer|27 Nov 2026',
        '31 Dec 2026|Bruise|Abdomen lower-right|whole zone|14 Jan 2027',
      ],
      placements: [
        '12 Nov 2026, 6:52 pm|16 Nov 2026, 3:15 am|3.3 d|Pump set|Abdomen upper-right|upper outer|31 d|',
        '22 Nov 2026, 3:54 am|22 Nov 2026, 11:06 am|7 h|Pump set|Abdomen upper-left|lower outer|43 d|',
        '4 Jan 2027, 12:58 pm|still on|2.0 d|Pump set|Abdomen upper-right|lower inner|40 d|',
      ],
    },
    // The first began before the range.
    timelines: [['Abdomen upper-left', 'sets', [4, 29.7, 58.6, 88.7, 120.8, 142.6, 173, 197.1, 228.6]]],
  },
};

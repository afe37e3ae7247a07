/** What the 90-day reports of three cases must say, worked out from the files and not from the app's output. */
export const WORKED_OUT = {
  'rest-not-followed': {
    findings: [
      'A Abdomen lower-left: lump at the upper outer spot. Noted 14 Oct, 20 mm; worse on 17 Dec, 25 mm. Used twice since, last on 8 Dec; 1 more in this zone has no spot. 2 of 5 sets here had a problem (high glucose), both at the upper outer spot, against 0 of 22 elsewhere.',
      'B Back of right arm: rash, 17 Nov to 1 Dec. Not used in that time.',
      '• Front thighs paused 14 Oct to 9 Dec: used once, on 18 Nov.',
      '• 1 placement came off early, at B.',
      '• 3 sets and 2 sensors are logged over a day past the plan, the longest set 5.8 d against 3, sensor 11.3 d against 10. The wearer confirmed 1; the rest may hide changes that were not logged.',
      '• No set is logged for 3 d from 17 Dec. 1 start is an estimate.',
    ],
    score:
      'Evenness over 13 zones: 95%. 3 went on marked or paused skin, and 1 more may have. The score does not count this.',
    rows: {
      devices: [
        'Pump set|27|3.0 d of 3|14 d|0|3|2|0|Left front thigh',
        'Sensor|10|9.7 d of 10|14 d|1|2|0|0|Back of right arm',
      ],
      zones: [
        'Zone|Count|Share|Problem|Zone rest|Last used',
        'Abdomen lower-left A|5|14%|2|18 d|26 Dec',
        'Left front thigh|2|5%||48 d|4 Jan',
        'Right front thigh (paused)|1|3%||78 d|11 Dec',
      ],
      marks: [
        'From|Until|What|Where|Checks|Used meanwhile',
        '14 Oct 2026|no end set|Lump|Abdomen lower-left, upper outer spot|noted 14 Oct 2026, 20 mm the same on 15 Nov 2026 worse on 17 Dec 2026, 25 mm|twice, 1 may be',
        'found at the clinic',
        '14 Oct 2026|9 Dec 2026|Pause|Front thigh (both)||once',
        'as agreed at the clinic',
        '17 Nov 2026|1 Dec 2026|Rash|Back of right arm||no',
      ],
      placements: [
        '1 Nov 2026, 2:24 am|4 Nov 2026, 7:12 am|3.2 d|Pump set|Abdomen lower-left|upper outer|16 d|On marked or paused skin. High glucose',
        '18 Nov 2026, 4:48 pm|21 Nov 2026, 4:48 pm|3.0 d|Pump set|Left front thigh||52 d|On marked or paused skin',
        'about 20 Dec 2026, 2:24 am|23 Dec 2026, 7:12 am|about 3.2 d|Pump set|Right lower back|upper outer|first use|',
        '26 Dec 2026, 2:24 am|29 Dec 2026, 2:24 am|3.0 d|Pump set|Abdomen lower-left||15 d|May be on marked skin',
      ],
    },
    // 3 days and 8 hours into the range, and so on.
    timelines: [['Abdomen lower-left', 'sets', [12.8, 65.2, 147.1, 163, 210.5]]],
  },
  'failing-sites': {
    findings: [
      'A Abdomen lower-left: lump at the upper outer spot, since 30 Dec. Not used since. 5 of 6 sets here had a problem (high glucose 4, blocked or leaking 1), all at the upper outer spot, against 0 of 26 elsewhere. 5 of 6 came off early.',
      'B Back of right arm: rash, 17 Nov to 1 Dec. Used once, on 28 Nov. 1 of 2 sensors here had a problem (fell off), at the lower spot, against 0 of 8 elsewhere.',
      '• 6 placements came off early, 5 of them at A.',
      '• 3 sets and 2 sensors are logged over a day past the plan, the longest set 4.8 d against 3, sensor 11.3 d against 10. None is confirmed, so they may hide changes that were not logged.',
    ],
    score:
      '42 of 42 rested by spot, 41 by zone. Planned rest: sets 10 d, then 14 d from 9 Nov; sensors 14 d. Evenness over 18 zones: 97%.',
    rows: {
      devices: [
        'Device|Count|Median wear|Planned rest|Early|Long|Problem|Not rested|On now',
        'Pump set|32|3.0 d of 3|10–14 d|5|3|5|0|Abdomen upper-left',
        'Sensor|10|9.7 d of 10|14 d|1|2|1|0|Back of left arm',
      ],
      zones: [
        'Zone|Count|Share|Problem|Zone rest|Last used',
        'Abdomen lower-left A|6|14%|5|17 d|30 Dec',
        'Back of right arm B|2|5%|1|25 d|28 Nov',
        'Right flank|2|5%||49 d|30 Nov',
        'Abdomen upper-right|1|2%||49 d|17 Nov',
      ],
      marks: [
        '17 Nov 2026|1 Dec 2026|Rash|Back of right arm||once',
        'itchy under the tape',
        '30 Dec 2026|no end set|Lump|Abdomen lower-left, upper outer spot||no',
      ],
      placements: [
        'Placed|Removed|Worn|Device|Zone|Spot|Rest before|Problems, marks',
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
      'A Abdomen lower-left: lump at the upper inner spot, since 29 Aug 2026. Not used since.',
      'B Abdomen lower-right: bruise, 31 Dec to 14 Jan 2027. Not used so far.',
      'C Abdomen upper-right: lump at the lower outer spot, 29 Aug 2026 to 27 Nov. Not used in that time.',
      '• 2 placements came off early.',
    ],
    score: '33 of 33 rested by spot, 0 by zone. Planned rest: 14 d. Evenness over 4 zones: 100%.',
    rows: {
      devices: ['Pump set|33|2.7 d of 3|14 d|2|0|0|0|Abdomen upper-right'],
      zones: [
        'Zone|Count|Share|Problem|Zone rest|Last used',
        'Abdomen upper-right C|9|27%||8 d|4 Jan',
        'Abdomen upper-left|8|24%||9 d|1 Jan',
        'Abdomen lower-left A|8|24%||8 d|27 Dec',
        'Abdomen lower-right B|8|24%||8 d|30 Dec',
      ],
      marks: [
        '29 Aug 2026|no end set|Lump|Abdomen lower-left, upper inner spot||no',
        'found at the clinic',
        '29 Aug 2026|27 Nov 2026|Lump|Abdomen upper-right, lower outer spot||no',
        '31 Dec 2026|14 Jan 2027|Bruise|Abdomen lower-right||no',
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

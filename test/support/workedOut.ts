/** What the 90-day reports of three cases must say. */
export const WORKED_OUT = {
  'rest-not-followed': {
    findings: [
      'A Lump, worse: abdomen lower-left, upper outer spot. Noted 14 Oct, 20 mm; the same on 15 Nov; worse on 17 Dec, 25 mm. 2 sets went on it in this range, last on 8 Dec. 1 set with no spot logged may also have gone on it.',
      'B Used while paused: front thighs. Paused 14 Oct to 9 Dec. 1 set went there in this range, on 18 Nov.',
      'C Lump, not found gone: right upper buttock. Noted 30 Jun 2026. Marked until 28 Sep 2026, and no check says that it has gone. Used since it was noted. 2 sets went on it in this range, last on 24 Nov. 1 set went on it before this range, on 30 Sep 2026.',
    ],
    summary: {
      'Pump set':
        '27 placed, usually worn 3.0 d of 3 planned. All on skin rested 14 d. 2 had a problem (high glucose), both in the abdomen lower-left. 3 stayed on over a day longer than planned (longest 5.8 d, 1 confirmed). On now: left front thigh.',
      Sensor:
        '10 placed, usually worn 9.7 d of 10 planned. All on skin rested 14 d. No problem noted. 1 came off early. 2 stayed on over a day longer than planned (longest 11.3 d, none confirmed). On now: back of right arm.',
      Skin: '2 lumps (1 not found gone). 1 rash, no longer marked. Front thighs paused 14 Oct to 9 Dec: used once. “as agreed at the clinic”',
      Log: 'Covers 87 of 90 days for sets, and all 90 days for sensors. Longest gap: 17 Dec to 20 Dec, for sets. 2 logged times are estimates.',
    },
    score: 'Evenness over 13 zones: 95%. 3 went on marked or paused skin. The score does not count this.',
    rows: {
      zones: [
        'Zone|Count|Share|Problem|Zone rest|Last used',
        'Abdomen lower-left A|5|14%|2|18 d|26 Dec',
        'Left front thigh B|2|5%||48 d|4 Jan',
        'Right front thigh (paused) B|1|3%||78 d|11 Dec',
      ],
      marks: [
        'From|Until|What|Where|Checks|Used',
        '14 Oct 2026|no end set|Lump|Abdomen lower-left, upper outer spot|noted 14 Oct 2026, 20 mm the same on 15 Nov 2026 worse on 17 Dec 2026, 25 mm|twice, perhaps once more',
        'found at the clinic',
        '14 Oct 2026|9 Dec 2026|Pause|Front thighs||once',
        'as agreed at the clinic',
        '17 Nov 2026|1 Dec 2026|Rash|Back of right arm||none logged',
      ],
      placements: [
        '1 Nov 2026, 2:24 am|4 Nov 2026, 7:12 am|3.2 d|Pump set|Abdomen lower-left|upper outer|16 d|On marked or paused skin. High glucose.',
        '18 Nov 2026, 4:48 pm|21 Nov 2026, 4:48 pm|3.0 d|Pump set|Left front thigh||52 d|On marked or paused skin.',
        'about 20 Dec 2026, 2:24 am|23 Dec 2026, 7:12 am|about 3.2 d|Pump set|Right lower back|upper outer|first use|',
        '26 Dec 2026, 2:24 am|29 Dec 2026, 2:24 am|3.0 d|Pump set|Abdomen lower-left||15 d|May be on marked skin.',
      ],
    },
    // 3 days and 8 hours into the range, and so on.
    timelines: [['Abdomen lower-left', 'sets', [12.8, 65.2, 147.1, 163, 210.5]]],
  },
  'failing-sites': {
    findings: [
      'A Lump, not rechecked: abdomen lower-left, upper outer spot. Noted 30 Dec. No use logged since.',
      'B Past rash, used while marked: back of right arm. Noted 17 Nov. Marked until 1 Dec. 1 sensor went on it in this range, on 28 Nov.',
      'C Sets do worse in the abdomen lower-left. In the last year, 5 of 9 there had a problem (4 high glucose, 1 blocked or leaking) or came off early, against 0 of 59 elsewhere.',
    ],
    summary: {
      'Pump set':
        '32 placed, usually worn 3.0 d of 3 planned. All on skin rested 10 d (14 d from 9 Nov). 5 had a problem (4 high glucose, 1 blocked or leaking), all in the abdomen lower-left. 5 came off early. 3 stayed on over a day longer than planned (longest 4.8 d, none confirmed). On now: abdomen upper-left.',
      Sensor:
        '10 placed, usually worn 9.7 d of 10 planned. All on skin rested 14 d. 1 had a problem (fell off). 1 came off early. 2 stayed on over a day longer than planned (longest 11.3 d, none confirmed). On now: back of left arm.',
      Skin: '1 lump. 1 rash, no longer marked.',
      Log: 'Covers all 90 days.',
    },
    score: '42 of 42 on a rested spot, 41 in a rested zone. Evenness over 18 zones: 97%.',
    rows: {
      zones: [
        'Zone|Count|Share|Problem|Zone rest|Last used',
        'Abdomen lower-left AC|6|14%|5|17 d|30 Dec',
        'Back of right arm B|2|5%|1|25 d|28 Nov',
        'Right flank|2|5%||49 d|30 Nov',
        'Abdomen upper-right|1|2%||49 d|17 Nov',
      ],
      marks: [
        '17 Nov 2026|1 Dec 2026|Rash|Back of right arm||once',
        'itchy under the tape',
        '30 Dec 2026|no end set|Lump|Abdomen lower-left, upper outer spot||none logged',
      ],
      placements: [
        'Placed|Removed|Worn|Device|Zone|Spot|Rest before|Remarks',
        '9 Nov 2026, 7:12 am|9 Nov 2026, 9:36 pm|14 h|Pump set|Abdomen lower-left|upper outer|15 d|High glucose.',
        '14 Dec 2026, 12:00 pm|15 Dec 2026, 2:24 am|14 h|Pump set|Abdomen lower-left|upper outer|17 d|High glucose.',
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
      'A Lump, not rechecked: abdomen lower-left, upper inner spot. Noted 29 Aug 2026. No use logged since.',
      'B Lump, not found gone: abdomen upper-right, lower outer spot. Noted 29 Aug 2026. Marked until 27 Nov, and no check says that it has gone. Used since it was noted. 1 set went on it in this range, on 3 Dec.',
    ],
    summary: {
      'Pump set':
        '33 placed, usually worn 2.7 d of 3 planned. All on skin rested 14 d. No problem noted. 2 came off early. On now: abdomen upper-right.',
      Skin: '2 lumps (1 not found gone). 1 bruise.',
      Log: 'Covers all 90 days.',
    },
    score: '33 of 33 on a rested spot, 0 in a rested zone. Evenness over 4 zones: 100%.',
    rows: {
      zones: [
        'Zone|Count|Share|Problem|Zone rest|Last used',
        'Abdomen upper-right B|9|27%||8 d|4 Jan',
        'Abdomen upper-left|8|24%||9 d|1 Jan',
        'Abdomen lower-left A|8|24%||8 d|27 Dec',
        'Abdomen lower-right|8|24%||8 d|30 Dec',
      ],
      marks: [
        '29 Aug 2026|no end set|Lump|Abdomen lower-left, upper inner spot||none logged',
        'found at the clinic',
        '29 Aug 2026|27 Nov 2026|Lump|Abdomen upper-right, lower outer spot|not found gone|once afterwards',
        '31 Dec 2026|14 Jan 2027|Bruise|Abdomen lower-right||none logged',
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

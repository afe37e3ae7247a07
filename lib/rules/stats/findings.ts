import type { Fact } from './facts';
import type { MarkUse } from './holdUse';

/** One fact, or those about the marks of one zone. */
export interface Finding {
  letter?: string;
  /** None if it is about the log as a whole. */
  zoneIds: string[];
  facts: Fact[];
}

const LETTERS = ['A', 'B', 'C', 'D'];

/** A range of years can have hundreds of marks and pauses. The table of them has every one. */
const MOST_HOLDS = 12;

function zonesOf(fact: Fact): string[] {
  if ('mark' in fact) return fact.mark.hold.zoneIds;
  if ('pause' in fact) return fact.pause.hold.zoneIds;
  return 'area' in fact ? fact.area.zoneIds : [];
}

/** In the order of the facts. `untold` counts the marks and pauses that are left out. */
export function findingsOf(facts: Fact[]): { findings: Finding[]; untold: number } {
  const findings: Finding[] = [];
  const byZone: Record<string, Finding | undefined> = {};
  let [holds, untold] = [0, 0];
  for (const fact of facts) {
    const zoneIds = zonesOf(fact);
    const shared = 'mark' in fact ? byZone[zoneIds[0]] : undefined;
    const letter = zoneIds.length > 0 && !shared ? LETTERS[findings.length] : undefined;
    if (('mark' in fact || 'pause' in fact) && ++holds > MOST_HOLDS && !letter) untold += 1;
    else if (shared) shared.facts.push(fact);
    else {
      findings.push({ letter, zoneIds, facts: [fact] });
      if ('mark' in fact) byZone[zoneIds[0]] = findings.at(-1);
    }
  }
  return { findings, untold };
}

export function marksOf(facts: Fact[]): MarkUse[] {
  return facts.filter((fact) => 'mark' in fact).map(({ mark }) => mark);
}

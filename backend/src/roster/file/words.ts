/** Lower-case words without accents, so that "Département" and "workEmail" can be recognised. */
export function wordsOf(cell = ''): string {
  return cell
    .slice(0, 100)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const startingWith = (stems: string): RegExp => new RegExp(`\\b(${stems.replaceAll(' ', '|')})`);

export const MAIL = /mail|courriel|correo|\bupn\b|principal name/;
export const AT_WORK = startingWith('work business company corporate office employee pro dienst');
export const AT_HOME = startingWith('perso priv home alt second other recovery');
export const SOMEONE_ELSE = startingWith(
  'manager mgr supervisor boss lead head report approver assistant emergency spouse partner mentor buddy hr\\b hrbp kin\\b responsable vorgesetzt jefe',
);

/** What is typed in place of an address, as in "no e-mail yet". */
export const NO_ADDRESS =
  /\b(no|not|none|missing|invalid|bad|without|unknown|pending|sans|keine)\b/;

/** Headings of a team column, best first. */
export const TEAM_HEADINGS = [
  startingWith('team squad equip'),
  startingWith('depart dept abteilung afdeling reparto'),
  startingWith('division unit\\b group service\\b bereich function org\\b'),
];
export const NOT_A_NAME = /\b(id|code|no|nr|number|size|date)\b/;

export const USUAL_TEAMS = startingWith(
  'sales marketing financ design engineering operations ops\\b support legal product hr\\b it\\b people research accounting logistics team',
);

/** How totals and footers begin. */
export const NOT_A_PERSON =
  /^((grand |sub ?)?totals?|totaal|totale|sum|summe|gesamt\w*|(head ?|record |row )?count|average|number of|\d+ (employees|people|staff|rows|records)|generated|exported|printed|confidential|end of|page \d+|source|notes?)\b/;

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
/** A directory's sign-in name looks like an address, but need not be a mailbox. */
export const SIGN_IN_NAME = /\bupn\b|principal name/;
export const AT_WORK = startingWith('work business company corporate office employee pro dienst');
export const AT_HOME = startingWith('perso priv home alt second other recovery');
export const SOMEONE_ELSE = startingWith(
  'manager mgr supervisors?\\b boss lead head report approver assistant emergency spouse partner mentor buddy hr\\b hrbp kin\\b responsable vorgesetzt jefe',
);

/** What is typed in place of an address, as in "no e-mail yet". */
export const NO_ADDRESS =
  /\b(no|not|none|missing|invalid|bad|without|unknown|pending|sans|keine)\b/;

/** Headings of a team column, best first. The vague ones take few qualifiers: "Ethnic group" is no team. */
export const TEAM_HEADINGS = [
  startingWith('team squad equip[eoa]s?\\b'),
  startingWith('depart[ae]?ment dept abteilung afdeling reparto'),
  /^((business|org\w*|operating|supervisory|job|work) )?(division|unit|group|service|\w*bereich|function|org\w*)( name| description)?$/,
];
export const NOT_A_NAME = /\b(id|code|no|nr|number|size|date|role|chef)\b|member|mate\b|lead|leit/;

/** What exports write where a person has no team. */
export const NO_TEAM = /^([-–—]*|#?n\/a|null|\(?(none|blank)\)?)$/i;

export const USUAL_TEAMS = startingWith(
  'sales marketing financ design engineering operations ops\\b support legal product hr\\b it\\b people research accounting logistics team',
);

/** How totals and footers begin. */
export const NOT_A_PERSON =
  /^((grand |sub ?)?totals?|totaal|totale|sum|summe|gesamt\w*|(head ?|record |row )?count|average|number of|\d+ (employees|people|staff|rows|records)|generated|exported|printed|confidential|end of|page \d+|source|notes?)\b|\b(sub)?totals?$/;

import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readRosterFile } from './read-file';

const HEADER = ['No.', 'Given name', 'Family name', 'Work e-mail', 'Department', 'Since'];
const STAFF = [
  ['17', 'Inès', 'Marchand', 'ines.marchand@firm.test', 'Qualité', '2022-02-01'],
  ['18', 'Tom', "D'Arcy", "tom.d'arcy@firm.test", 'Sales, West', '2020-07-13'],
  ['19', 'Yuki', 'Mori', 'yuki.mori+w@jp.firm.test', 'Qualité', '2026-01-05'],
  ['20', 'Raj', 'Nair', 'raj.nair@firm.test', 'Finance', '2019-10-28'],
];
const TABLE = [HEADER, ...STAFF];
const PEOPLE = STAFF.map((cells) => [cells[3], cells[4]]);

const csv = (rows: string[][], separator = ',', newline = '\n') =>
  rows
    .map((cells) =>
      cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator),
    )
    .join(newline);
const workbook = (...sheets: string[][][]) =>
  writeExcelFile(sheets.map((data, index) => ({ sheet: `Sheet ${index}`, data }))).toBuffer();
const read = async (file: string | Buffer, choice = {}) =>
  readRosterFile(Buffer.from(file), choice);
const pairs = async (file: string | Buffer, choice = {}) =>
  (await read(file, choice)).people.map(({ email, team }) => [email, team]);

describe('the same people, however the file was saved', () => {
  const utf16 = () => Buffer.from(`\ufeff${csv(TABLE, '\t', '\r\n')}`, 'utf16le');
  test.each<[string, () => string | Buffer | Promise<Buffer>]>([
    ['commas', () => csv(TABLE)],
    ['semicolons', () => csv(TABLE, ';', '\r\n')],
    ['tabs and old Mac line ends', () => csv(TABLE, '\t', '\r')],
    ['a byte-order mark', () => `\ufeff${csv(TABLE)}`],
    ['UTF-16', utf16],
    ['big-endian UTF-16', () => utf16().swap16()],
    ['a sep= line', () => `sep=;\n${csv(TABLE, ';')}`],
    ['a title', () => `Staff e-mail list, by department\n\n${csv(TABLE, ';')}`],
    ['an address in the title', () => csv([['Exported by', '', '', 'hr@firm.test'], ...TABLE])],
    ['empty rows', () => csv(TABLE.flatMap((cells) => [cells, ['', '', ''], []]))],
    ['totals', () => csv([...TABLE, ['Total', '', '', '4'], ['Generated on 3 May']])],
    ['a header on each page', () => csv([...TABLE.slice(0, 3), HEADER, ...TABLE.slice(3)])],
    [
      'a header of field names above one of labels',
      () => csv([['ID', 'FN', 'LN', 'WORK_E_MAIL', 'DEPT', 'HIRED'], ...TABLE]),
    ],
    [
      'a total after each team',
      () => csv([...TABLE.slice(0, 2), ['Qualité Total', '1'], ...TABLE.slice(2)]),
    ],
    ['curled apostrophes', () => csv(TABLE).replaceAll("'", '’')],
    ['addresses from a recipient line', () => csv(TABLE).replaceAll('.test', '.test;')],
    ['addresses kept as text', () => csv(TABLE).replace(/[^,]+@[^,]+/g, '"=""$&"""')],
    ['no header', () => csv(STAFF)],
    ['headings in capitals', () => csv([HEADER.map((cell) => cell.toUpperCase()), ...STAFF])],
    [
      'addresses in capitals',
      () => csv(TABLE).replace(/[^,]+@[^,]+/g, (cell) => cell.toUpperCase()),
    ],
    ['stray spaces', () => csv(TABLE.map((cells) => cells.map((cell) => ` ${cell}\u00a0`)))],
    ['separate accents', () => csv(TABLE).normalize('NFD')],
    [
      'French headings',
      () => csv([['N°', 'Prénom', 'Nom', 'Courriel', 'Équipe', 'Depuis'], ...STAFF]),
    ],
    ['a note over two lines', () => `${csv(TABLE)},"Starts late,\nleaves early"`],
    ['xlsx', () => workbook(TABLE)],
    ['xlsx behind a cover sheet', () => workbook([['Contact', 'hr@firm.test']], TABLE)],
  ])('%s', async (_, make) => {
    const file = await make();
    expect(await pairs(file)).toEqual(PEOPLE);
    expect((await read(file)).problems).toEqual([]);
  });
});

describe('columns', () => {
  const several = csv([
    ['Manager email', 'Personal email', 'Email', 'Team lead', 'Department', 'Team'],
    ['m1@firm.test', 'a@home.test', 'a@firm.test', 'Mo', 'Product', 'Red'],
    ['m2@firm.test', 'b@home.test', 'b@firm.test', 'Li', 'Product', 'Blue'],
  ]);

  test('the employee’s own address and nearest team are chosen', async () => {
    expect(await pairs(several)).toEqual([
      ['a@firm.test', 'Red'],
      ['b@firm.test', 'Blue'],
    ]);
  });

  test('without a header, the address that repeats is a manager’s', async () => {
    const { people } = await read('boss@firm.test,a@firm.test\nboss@firm.test,b@firm.test');
    expect(people.map(({ email }) => email)).toEqual(['a@firm.test', 'b@firm.test']);
  });

  test('names and job titles are not taken for teams', async () => {
    expect(await pairs('Ana Lee,ana.lee@firm.test')).toEqual([['ana.lee@firm.test', undefined]]);
    expect(await pairs('Email,Job\na@firm.test,Sales')).toEqual([['a@firm.test', undefined]]);
  });

  test.each([
    'Team Member',
    'Teamleiter',
    'Ethnic group',
    'Length of service',
    'Equipment',
    'Departure reason',
  ])('“%s” is not a team column', async (heading) => {
    expect(await pairs(`${heading},Email\nSales,a@firm.test`)).toEqual([
      ['a@firm.test', undefined],
    ]);
  });

  test.each(['Business Unit', 'Supervisory Organization', 'Home Department Description', 'Group'])(
    '“%s” is one',
    async (heading) => {
      expect(await pairs(`${heading},Email\nRed,a@firm.test`)).toEqual([['a@firm.test', 'Red']]);
    },
  );

  test('a directory’s mailbox is preferred to its sign-in name, and a placeholder is no team', async () => {
    const file = 'userPrincipalName,mail,department\na@corp.local,a@firm.test,#N/A';
    expect(await pairs(file)).toEqual([['a@firm.test', undefined]]);
  });

  test.each([
    [{ emailColumn: 'personal EMAIL', teamColumn: 'Department' }, ['a@home.test', 'Product']],
    [{ emailColumn: '2', teamColumn: 'e' }, ['a@home.test', 'Product']],
    [{ teamColumn: 'none' }, ['a@firm.test', undefined]],
  ])('the admin can choose %o', async (choice, first) => {
    expect((await pairs(several, choice))[0]).toEqual(first);
  });

  test('a column that is not there is refused', async () => {
    await expect(read(several, { teamColumn: 'Squad' })).rejects.toMatchObject({
      status: 400,
      field: 'teamColumn',
    });
  });
});

describe('problems', () => {
  const rows = [
    ['Staff'],
    [],
    ['Email', 'Team'],
    ['a@firm.test', 'Two\nlines'],
    [],
    ['no email', 'Red'],
    ['', 'Red'],
    ['A@Firm.test', 'Blue'],
    ['Bo <b@firm.test>', ''],
  ];

  test.each([
    ['CSV', async () => csv(rows).replace('Two\nlines', '"$&"')],
    ['xlsx', () => workbook(rows)],
  ])('carry the row that a spreadsheet shows, in %s', async (_, make) => {
    expect(await read(await make())).toMatchObject({
      people: [
        { row: 4, email: 'a@firm.test', team: 'Two lines' },
        { row: 9, email: 'b@firm.test', team: undefined },
      ],
      problems: [
        { row: 6, kind: 'faulty', message: '“no email” is not an e-mail address.' },
        { row: 7, kind: 'faulty', message: 'This row has no e-mail address.' },
        { row: 8, kind: 'duplicate', message: 'a@firm.test is already on row 4.' },
      ],
    });
  });

  test.each(['ana.firm.test', 'not-an-email', 'ana@firm'])(
    'a faulty first row (%s) is not taken for a header',
    async (cell) => {
      const { problems } = await read(`${cell},Red\nb@firm.test,Red`);
      expect(problems.map(({ row }) => row)).toEqual([1]);
    },
  );
});

describe('refusals name their cause', () => {
  const crowd = (count: number) =>
    `Email\n${Array.from({ length: count }, (_, index) => `p${index}@firm.test`).join('\n')}`;
  const zip = (text: string) =>
    Buffer.from(zipSync({ 'xl/workbook.xml': strToU8(text) }, { level: 1 }));

  test.each<[string, () => string | Buffer | Promise<Buffer>, number, RegExp]>([
    ['nothing', () => '\n\n', 400, /empty/],
    ['only a header', () => csv([HEADER, ['Total', '0']]), 400, /nobody below/],
    ['Windows-1252', () => Buffer.from(csv(TABLE), 'latin1'), 400, /not UTF-8/],
    ['UTF-16 with no mark', () => Buffer.from('a@firm.test', 'utf16le'), 400, /not a CSV/],
    ['no addresses', () => 'Name,Team\nAna,Red', 400, /No column/],
    ['an open quote', () => 'Email,Team\na@firm.test,"Red\nb@firm.test,Red', 400, /Row 2 opens/],
    ['paired stray quotes', () => 'a@firm.test,"Red\nb@firm.test,Red"', 400, /Row 1 opens/],
    ['.xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, /old \.xls/],
    ['half a workbook', async () => (await workbook(TABLE)).subarray(0, 900), 400, /workbook/],
    ['another archive', () => zip('<a/>'), 400, /workbook/],
    ['a workbook that unpacks too large', () => zip(' '.repeat(11e6)), 413, /10 MB once unpacked/],
    ['50,001 people', () => crowd(50_001), 413, /50,000 rows/],
  ])('%s', async (_, make, status, message) => {
    await expect(read(await make())).rejects.toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  });

  test('50,000 people are read', async () => {
    const { people } = await read(crowd(50_000));
    expect(people.at(-1)).toEqual({ email: 'p49999@firm.test', row: 50_001 });
  });
});

import { expect, test, vi } from 'vitest';
import { read } from '../testFiles.ts';

async function readDates(rows, { header = 'full_date,date,weekday', dateOrder } = {}) {
  const csv = [`mood,${header}`, ...rows.map((row) => `good,${row}`)].join('\n');
  const { moods, questions } = await read(csv, { dateOrder });
  const question = questions.find(({ kind }) => kind === 'dateOrder');
  return { dates: moods.map(({ date }) => date), question };
}

test.each([
  '2024-03-31',
  '2024/3/31',
  '20240331',
  '31/03/2024',
  '3/31/2024',
  '31.03.24',
  '31-Mar-24',
  '31. Mrz 24',
  '"Sunday, March 31st, 2024"',
  '31 de marzo de 2024',
  '31 марта 2024 г.',
  '31 Μάρτιος 2024',
  '31 ΜΑΡΤΙΟΣ 2024',
  '31 de març del 2024',
  '2024年03月31日',
  '2024. 3. 31.',
  '٢٠٢٤-٠٣-٣١',
  '2024-03-31 00:00:00',
  '3/31/2024 12:00:00 AM',
  '45382',
  '"45382,00"',
  '"=""2024-03-31"""',
])('%s is 31 March 2024', async (written) => {
  expect(await readDates([written])).toEqual({ dates: ['2024-03-31'] });
});

test.each([
  ['a weekday', ['03/04/2024,,Monday'], '2024-03-04'],
  ['a weekday in Polish', ['03/04/2024,,środa'], '2024-04-03'],
  ['a weekday as Finnish inflects it', ['03/04/2024,,maanantaina'], '2024-03-04'],
  ['a weekday in Turkish capitals', ['03/04/2024,,PAZARTESİ'], '2024-03-04'],
  ['the month’s name', ['03/04/2024,4-Mar'], '2024-03-04'],
  ['a day above 12 in another row', ['03/04/2024', '03/13/2024'], '2024-03-04'],
  ['another row’s weekday', ['01/07/2023,,Saturday', '03/04/2024,,Monday'], '2023-01-07'],
  ['both orders giving one day', ['04/04/2024'], '2024-04-04'],
])('%s settles day and month without a question', async (_, rows, date) => {
  const { dates, question } = await readDates(rows);

  expect(dates[0]).toBe(date);
  expect(question).toBeUndefined();
});

test('dates that nothing settles bring a question with an example', async () => {
  expect((await readDates(['04/04/2024', '03/04/2024'])).question).toEqual({
    kind: 'dateOrder',
    example: { written: '03/04/2024', dayFirst: '2024-04-03', monthFirst: '2024-03-04' },
    answer: null,
  });
});

test('a weekday that fits both orders settles nothing', async () => {
  expect((await readDates(['01/07/2023,,Saturday'])).question).toBeDefined();
});

test('rows in both orders settle nothing for a third', async () => {
  expect((await readDates(['13/03/2024', '03/14/2024', '03/04/2024'])).question).toBeDefined();
});

test('the member’s answer settles day and month', async () => {
  expect(await readDates(['03/04/2024'], { dateOrder: 'monthFirst' })).toMatchObject({
    dates: ['2024-03-04'],
    question: { answer: 'monthFirst' },
  });
});

test.each([
  ['1/2/36,January 2,Thursday', '1936-01-02'],
  ['1/2/36,January 2,Wednesday', '2036-01-02'],
  ['24-Mar-05,March 5,Tuesday', '2024-03-05'],
  ['24-03-05,March 5,Tuesday', '2024-03-05'],
])('the two-digit year in %s gives %s', async (row, date) => {
  expect(await readDates([row])).toEqual({ dates: [date] });
});

test('a date that was corrected by hand outranks the words beside it', async () => {
  expect(await readDates(['2024-03-04,March 5,Tuesday'])).toEqual({ dates: ['2024-03-04'] });
});

test('an impossible day is not rescued by reading it as a year', async () => {
  expect(await readDates(['31/02/24', '13/02/24'])).toEqual({ dates: ['2024-02-13'] });
});

test.each([
  ['2018,June 22,Friday', '2018-06-22'],
  ['2018,7 września,piątek', '2018-09-07'],
  ['2018,7 listopada,środa', '2018-11-07'],
  ['2018,7. listopada,nedjelja', '2018-10-07'],
  ['2018,22 de junho,sexta-feira', '2018-06-22'],
  ['2018,22. kesäkuuta,perjantaina', '2018-06-22'],
  ['2018,07.сен,пятница', '2018-09-07'],
  ['2018,7 d’abril,dissabte', '2018-04-07'],
  ['2018,7-des.,divendres', '2018-12-07'],
  ['2018,7 NİSAN,CUMARTESİ', '2018-04-07'],
  ['2018,8 MAYIS,SALI', '2018-05-08'],
  ['2018,7. Jänner,Sonntag', '2018-01-07'],
  ['2018,6月22日,金曜日', '2018-06-22'],
  ['2018,Jun-22,Friday', '2018-06-22'],
  ['2018,6/22/2026,Friday', '2018-06-22'],
  ['2016,29-Feb,Monday', '2016-02-29'],
])('the oldest layout’s %s is %s', async (row, date) => {
  expect(await readDates([row], { header: 'year,date,weekday' })).toEqual({ dates: [date] });
});

test('"June 22" that a spreadsheet turned into June 2022 is not read as 1 June', async () => {
  const rows = ['2017,2022-06-01,Thursday', '2018,July 2,Monday'];

  expect(await readDates(rows, { header: 'year,date,weekday' })).toEqual({ dates: ['2018-07-02'] });
});

test.each(['Pacific/Pago_Pago', 'Pacific/Apia'])(
  'a date stays put on a phone in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);

    expect(await readDates(['2011-12-30', '40907'])).toEqual({
      dates: ['2011-12-30', '2011-12-30'],
    });
  },
);

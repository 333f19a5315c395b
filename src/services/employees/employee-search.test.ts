import { EmployeeSearch } from './employee-search';

const search = new EmployeeSearch([
  { name: 'Zoë Marlowe', code: '0042', email: 'zoe@example.com' },
  { name: 'Søren Aberg', code: '42', email: null },
  { name: 'Amara Okafor', code: '1042', email: 'payroll.lead@example.com' },
  { name: 'Álvaro Núñez', code: 'E11', email: null },
]);

function findNames(query: string) {
  return search.findMatches(query).map(({ name }) => name);
}

it('lists everyone by name, whatever the accents, for an empty query', () => {
  expect(findNames(' ')).toEqual([
    'Álvaro Núñez',
    'Amara Okafor',
    'Søren Aberg',
    'Zoë Marlowe',
  ]);
});

it.each([
  ['nunez', 'Álvaro Núñez'],
  ['soren', 'Søren Aberg'],
  ['ÁMARA', 'Amara Okafor'],
  ['okafr', 'Amara Okafor'],
  ['marlwoe', 'Zoë Marlowe'],
  ['Okafor, Amara', 'Amara Okafor'],
  ['payroll.lead@', 'Amara Okafor'],
  ['e11', 'Álvaro Núñez'],
])('finds %s', (query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

it('ranks an exact code first', () => {
  expect(findNames('42')[0]).toBe('Søren Aberg');
});

it('does not treat another code as a typo', () => {
  expect(findNames('1043')).toEqual([]);
});

it('finds a misspelt name among 10,000 employees', () => {
  const employees = Array.from({ length: 10_000 }, (_, index) => ({
    name: index === 7_000 ? 'Ingrid Lindqvist' : `Employee ${index}`,
    code: String(index),
  }));

  expect(new EmployeeSearch(employees).findMatches('lindquist')).toEqual([
    employees[7_000],
  ]);
});

import { estimateRowCount, formatPinSheet } from './import-files';

const row = {
  row: 2,
  code: '0042',
  name: 'Hallam, Jörg',
  email: '',
  site: 'Main site',
  temporaryPin: '481907',
};

it('counts rows without the header and empty rows', () => {
  expect(estimateRowCount('code,name\r\n1,"A\nB"\r\n,\r\n2,C\r\n')).toBe(2);
});

it('writes the PIN sheet as UTF-8 CSV with a byte-order mark', () => {
  expect(formatPinSheet([row])).toBe(
    '\uFEFFcode,name,email,site,pin\r\n0042,"Hallam, Jörg",,Main site,481907\r\n',
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the name %s as text', name => {
  expect(formatPinSheet([{ ...row, name }])).toContain(`,"'${name}",`);
});

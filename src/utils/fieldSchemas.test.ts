import { invalid, valid } from '../../testdata/email-cases.json';
import { emailSchema } from './fieldSchemas';

// Like a phone's URL, this one does not convert a domain to ASCII.
jest.mock('url', () => ({
  URL: class {
    constructor(url) {
      this.host = url.replace('http://', '');
    }
  },
}));

describe('emailSchema', () => {
  it.each(valid)('accepts %s unchanged, as the server does', email => {
    expect(emailSchema.validate(email)).toEqual({ value: email });
  });

  it.each(invalid)('rejects %s, as the server does', email => {
    expect(emailSchema.validate(email).error.details).toMatchObject([
      { type: 'string.email' },
    ]);
  });
});

import { utf8ToBytes } from '@noble/hashes/utils.js';
import Joi from 'joi';

// Each rule mirrors a constraint in server/api/openapi.yaml. Messages come from
// the `validation` namespace, by error code.

const maxPasswordBytes = 72;

/** A joi rule that fails with `errorCode` unless the value matches `pattern`. */
export function requirePattern(
  pattern: RegExp,
  errorCode: string,
): Joi.CustomValidator<string> {
  return (value, helpers) =>
    pattern.test(value) ? value : helpers.error(errorCode);
}

export const requiredTextSchema = Joi.string().required();

/** The name of an organisation, a site, a station or a person. */
export const nameSchema = Joi.string().trim().max(100).required();

/** Why a mark is corrected. */
export const reasonSchema = Joi.string().trim().max(500).required();

const asciiEmailSchema = Joi.string().email({ tlds: { allow: false } });

/** The non-ASCII characters that the server allows wherever it allows a letter. */
const internationalCharacters = /[\u00A0-\uD7FF\uF900-\uFDCF\uFDF0-\uFFEF]/g;

// joi converts a domain to ASCII with `URL`, and a phone's `URL` has no IDNA support.
export const emailSchema = Joi.string()
  .trim()
  .max(254)
  .custom((value: string, helpers) =>
    asciiEmailSchema.validate(value.replace(internationalCharacters, 'a')).error
      ? helpers.error('string.email')
      : value,
  )
  .required();

export const newPasswordSchema = Joi.string()
  .min(8)
  .custom((value: string, helpers) =>
    utf8ToBytes(value).length > maxPasswordBytes
      ? helpers.error('password.tooLong')
      : value,
  )
  .required();

export const employeeCodeSchema = Joi.string()
  .trim()
  .custom(requirePattern(/^[A-Za-z0-9]{1,20}$/, 'employeeCode.invalid'))
  .required();

export const pinSchema = Joi.string()
  .custom(requirePattern(/^\d{4,6}$/, 'pin.invalid'))
  .required();

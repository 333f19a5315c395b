import account from './account.json';
import accountMail from './accountMail.json';
import alerts from './alerts.json';
import apiKeys from './apiKeys.json';
import app from './app.json';
import auth from './auth.json';
import common from './common.json';
import corrections from './corrections.json';
import devices from './devices.json';
import employees from './employees.json';
import employee from './employee.json';
import enrollment from './enrollment.json';
import errors from './errors.json';
import importTexts from './import.json';
import markRow from './markRow.json';
import markRequests from './markRequests.json';
import marking from './marking.json';
import reports from './reports.json';
import privacy from './privacy.json';
import settings from './settings.json';
import payPeriods from './payPeriods.json';
import shifts from './shifts.json';
import station from './station.json';
import live from './live.json';
import rollCall from './rollCall.json';
import validation from './validation.json';
import violations from './violations.json';
import webhooks from './webhooks.json';

export const es = {
  account,
  accountMail,
  alerts,
  apiKeys,
  app,
  auth,
  common,
  corrections,
  devices,
  employees,
  employee,
  enrollment,
  errors,
  import: importTexts,
  markRow,
  markRequests,
  marking,
  reports,
  privacy,
  settings,
  payPeriods,
  shifts,
  station,
  live,
  rollCall,
  validation,
  violations,
  webhooks,
};

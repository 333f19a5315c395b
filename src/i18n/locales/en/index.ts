import account from './account.json';
import apiKeys from './apiKeys.json';
import app from './app.json';
import auth from './auth.json';
import common from './common.json';
import devices from './devices.json';
import employees from './employees.json';
import errors from './errors.json';
import importTexts from './import.json';
import markRow from './markRow.json';
import marking from './marking.json';
import settings from './settings.json';
import station from './station.json';
import live from './live.json';
import validation from './validation.json';

export const en = {
  account,
  apiKeys,
  app,
  auth,
  common,
  devices,
  employees,
  errors,
  import: importTexts,
  markRow,
  marking,
  settings,
  station,
  live,
  validation,
};

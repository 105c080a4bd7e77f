import { RULE_MESSAGES } from '@fieldjob/domain/problems';
import common from './common.json';
import documents from './documents.json';
import expenses from './expenses.json';
import forms from './forms.json';
import knowledge from './knowledge.json';
import leave from './leave.json';
import location from './location.json';
import media from './media.json';
import messages from './messages.json';
import mileage from './mileage.json';
import risk from './risk.json';
import settings from './settings.json';
import signIn from './signIn.json';
import status from './status.json';
import tickets from './tickets.json';
import timesheet from './timesheet.json';
import today from './today.json';
import vehicles from './vehicles.json';

export const namespaces = {
  common,
  documents,
  expenses,
  forms,
  knowledge,
  leave,
  location,
  media,
  messages,
  mileage,
  risk,
  settings,
  signIn,
  status,
  tickets,
  timesheet,
  today,
  vehicles,
  rules: RULE_MESSAGES,
};

import adapt from './adapt.json';
import advice from './advice.json';
import air from './air.json';
import common from './common.json';
import data from './data.json';
import dayPlan from './dayPlan.json';
import engines from './engines.json';
import graph from './graph.json';
import help from './help.json';
import home from './home.json';
import jetting from './jetting.json';
import logbook from './logbook.json';
import logger from './logger.json';
import parts from './parts.json';
import preferences from './preferences.json';
import runs from './runs.json';
import setup from './setup.json';
import tune from './tune.json';

export const it = {
  ...adapt,
  ...advice,
  ...air,
  ...common,
  ...data,
  ...dayPlan,
  ...engines,
  ...graph,
  ...help,
  ...home,
  ...jetting,
  ...logbook,
  ...logger,
  ...parts,
  ...preferences,
  ...runs,
  ...setup,
  ...tune,
};

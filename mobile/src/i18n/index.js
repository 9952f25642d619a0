import { I18n } from 'i18n-js';
import { account } from './en/account.js';
import { charts } from './en/charts.js';
import { common } from './en/common.js';
import { dashboard } from './en/dashboard.js';
import { figures } from './en/figures.js';
import { drivers } from './en/drivers.js';
import { links } from './en/links.js';
import { metrics } from './en/metrics.js';
import { notifications } from './en/notifications.js';
import { periods } from './en/periods.js';
import { reportContext } from './en/reportContext.js';
import { reports } from './en/reports.js';
import { scenarios } from './en/scenarios.js';
import { shell } from './en/shell.js';
import { signIn } from './en/signIn.js';
import { workspaces } from './en/workspaces.js';

const i18n = new I18n(
  {
    en: {
      account,
      charts,
      common,
      dashboard,
      figures,
      drivers,
      links,
      metrics,
      notifications,
      periods,
      reportContext,
      reports,
      scenarios,
      shell,
      signIn,
      workspaces,
    },
  },
  { missingBehavior: 'error' },
);

// The default implementation rescans inserted values, so a segment named "%{amount}" would act as a placeholder.
i18n.interpolate = (_, message, values) => message.replace(i18n.placeholder, (__, name) => values[name]);

/** Returns the text at `key`, with each `%{name}` replaced by `values[name]`. `values.count` selects a plural form. */
export const translate = (key, values) => i18n.t(key, values);

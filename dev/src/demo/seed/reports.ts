import type {ReportTarget} from '@samewhere/contract';
import type {DemoReport} from '../content/types';
import type {StepContext} from './scenario';

export async function createReports(
  {getUser}: StepContext,
  {reporters, reason, text}: DemoReport,
  target: ReportTarget,
) {
  for (const reporter of reporters) {
    const {api} = await getUser(reporter);
    await api.createReport({body: {...target, reason, text}});
  }
}

import type {Database} from '@samewhere/server/infrastructure/database/database';
import {
  addMilliseconds,
  DAY_MS,
} from '@samewhere/server/infrastructure/durations';
import sql from 'sql-template-tag';
import type {Scenario, ScenarioIds} from './scenario';

export interface Progress {
  scenarioKey: string;
  anchorTime: string;
  completedStepCount: number;
  isComplete: boolean;
  ids: ScenarioIds;
}

function isDueAgain(
  {repeatAfterDays}: Scenario,
  {anchorTime}: Progress,
  now: Date,
) {
  return (
    repeatAfterDays !== undefined &&
    addMilliseconds(anchorTime, repeatAfterDays * DAY_MS) <= now
  );
}

/** Pairs each scenario with its progress, which starts from zero when it is new or due again. */
export async function loadProgress(
  database: Database,
  scenarios: Scenario[],
  now: Date,
) {
  await database.execute(sql`
    CREATE TABLE IF NOT EXISTS demo_progress (scenario_key text PRIMARY KEY, progress jsonb NOT NULL)`);
  const rows = await database.queryRows<{progress: Progress}>(
    sql`SELECT progress FROM demo_progress`,
  );
  return scenarios.map(scenario => {
    const storedProgress = rows.find(
      row => row.progress.scenarioKey === scenario.key,
    )?.progress;
    const progress: Progress =
      storedProgress && !isDueAgain(scenario, storedProgress, now)
        ? storedProgress
        : {
            scenarioKey: scenario.key,
            anchorTime: now.toISOString(),
            completedStepCount: 0,
            isComplete: false,
            ids: {},
          };
    return {scenario, progress};
  });
}

export async function saveProgress(database: Database, progress: Progress) {
  await database.execute(sql`
    INSERT INTO demo_progress VALUES (${progress.scenarioKey}, ${JSON.stringify(progress)})
    ON CONFLICT (scenario_key) DO UPDATE SET progress = excluded.progress`);
}

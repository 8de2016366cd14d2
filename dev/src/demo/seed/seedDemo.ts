import {ApiError} from '@samewhere/contract';
import type {App} from '@samewhere/server/app';
import {HOUR_MS} from '@samewhere/server/infrastructure/durations';
import {v5 as createNameBasedUuid} from 'uuid';
import {EVENTS} from '../content/events';
import {TRIBES} from '../content/tribes';
import {buildEventScenario} from './eventScenario';
import {buildPersonScenarios} from './personScenarios';
import {loadProgress, saveProgress, type Progress} from './progress';
import {RELATIONSHIP_SCENARIO} from './relationshipScenario';
import type {Scenario, StepContext} from './scenario';
import {startSeedServer, type SeedServer} from './seedServer';
import {buildTribeScenario} from './tribeScenario';

interface ScenarioRun {
  scenario: Scenario;
  progress: Progress;
}

const SCENARIOS = [
  ...buildPersonScenarios(),
  ...EVENTS.map(buildEventScenario),
  ...TRIBES.map(buildTribeScenario),
  RELATIONSHIP_SCENARIO,
];

function listPendingSteps({scenario, progress}: ScenarioRun) {
  const anchorMs = Date.parse(progress.anchorTime);
  return (progress.isComplete ? [] : scenario.steps)
    .map(step => ({
      ...step,
      timeMs: Math.round(anchorMs - step.hoursAgo * HOUR_MS),
    }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(progress.completedStepCount);
}

function createStepContext(
  server: SeedServer,
  runs: ScenarioRun[],
  {scenarioKey, anchorTime, ids}: Progress,
): StepContext {
  return {
    ...server,
    ids,
    anchorTime: new Date(anchorTime),
    getScenarioIds: key =>
      runs.find(run => run.scenario.key === key)?.progress.ids ?? {},
    deriveClientId: name =>
      createNameBasedUuid(
        `${scenarioKey}/${anchorTime}/${name}`,
        createNameBasedUuid.URL,
      ),
  };
}

/** Runs the scenario's steps at `timeMs`, and returns the server's refusals. */
async function runDueSteps(
  context: StepContext,
  run: ScenarioRun,
  timeMs: number,
) {
  const {scenario, progress} = run;
  const refusals: string[] = [];
  const dueSteps = listPendingSteps(run).filter(step => step.timeMs === timeMs);
  for (const step of dueSteps) {
    try {
      await step.runStep(context);
    } catch (error) {
      if (!(error instanceof ApiError) || error.statusCode >= 500) {
        throw error;
      }
      refusals.push(`${scenario.key}: ${error.message}`);
    }
    progress.completedStepCount += 1;
    progress.isComplete = progress.completedStepCount === scenario.steps.length;
    await saveProgress(context.appContext.database, progress);
  }
  return refusals;
}

/**
 * Runs every step that has not run yet, in time order; scenarios with steps at the same time run concurrently.
 * A refused step is skipped and reported, since a developer may have suspended, blocked or deleted a demo person.
 */
export async function seedDemo({context, jobRunner}: App) {
  const runs = await loadProgress(
    context.database,
    SCENARIOS,
    context.getCurrentTime(),
  );
  const stepTimesMs = runs
    .flatMap(listPendingSteps)
    .map(step => step.timeMs)
    .sort((first, second) => first - second);
  const refusals: string[] = [];
  if (stepTimesMs.length === 0) {
    return {stepCount: 0, refusals};
  }

  const server = await startSeedServer(context);
  // The purge job would delete a backdated upload before its step attaches it.
  await jobRunner.stopPolling();
  try {
    for (const timeMs of new Set(stepTimesMs)) {
      server.setTime(new Date(timeMs));
      const results = await Promise.all(
        runs.map(run =>
          runDueSteps(
            createStepContext(server, runs, run.progress),
            run,
            timeMs,
          ),
        ),
      );
      refusals.push(...results.flat());
    }
  } finally {
    await server.stopServer();
    jobRunner.startPolling();
  }
  return {stepCount: stepTimesMs.length, refusals};
}

import {ApiError} from '@samewhere/contract';
import type {SeedServer} from './seedServer';

export interface ScenarioIds {
  eventId?: string;
  tribeId?: string;
}

export interface StepContext extends SeedServer {
  /** The time from which `hoursAgo` and `dayOffset` count. A resumed run keeps it. */
  anchorTime: Date;
  /** What earlier steps created. It is stored after each step. */
  ids: ScenarioIds;
  getScenarioIds(scenarioKey: string): ScenarioIds;
  /** Returns the same UUID when an interrupted step is repeated. */
  deriveClientId(name: string): string;
}

/** A step must be idempotent, because an interrupted run repeats its last one. */
export interface Step {
  hoursAgo: number;
  runStep(context: StepContext): Promise<unknown>;
}

export interface Scenario {
  key: string;
  steps: Step[];
  /** The scenario runs again, with new dates, once it is this old. */
  repeatAfterDays?: number;
}

/** An id is missing when the server refused the step that creates it, so its dependants count as refused too. */
export function requireId(id: string | undefined, name: string) {
  if (!id) {
    throw new ApiError('not_found', `${name} was not created`);
  }
  return id;
}

/** `Object.entries` for a literal, which has no keys beyond those of its type. */
export function listEntries<Key extends string, Value>(
  record: Partial<Record<Key, Value>> = {},
) {
  return Object.entries(record) as [Key, Value][];
}

export const getEventParams = ({ids}: StepContext) => ({
  eventId: requireId(ids.eventId, 'the event'),
});

export const getTribeParams = ({ids}: StepContext) => ({
  tribeId: requireId(ids.tribeId, 'the tribe'),
});

import {planSchema, type Plan, type SharedEvent} from '@samewhere/contract';
import {useSchemaForm} from '../../../forms';
import {getCurrentLocalTime, getDefaultPlanTime} from './planTimes';

/** The form behind PlanFields. It starts from `basePlan` when the user counters or changes a plan. */
export function usePlanForm(
  sharedEvent: SharedEvent | null,
  onSubmit: (plan: Plan) => void,
  basePlan?: Plan,
) {
  return useSchemaForm({
    schema: planSchema.extend({
      localTime: planSchema.shape.localTime.refine(
        localTime => localTime >= getCurrentLocalTime(sharedEvent),
        {
          params: {userMessage: 'That time has passed. Pick a later one.'},
        },
      ),
    }),
    initialValues: {
      localTime: basePlan?.localTime ?? getDefaultPlanTime(sharedEvent),
      meetingPoint: basePlan?.meetingPoint ?? '',
      note: '',
    },
    messages: {
      localTime: 'Pick a day and a time.',
      meetingPoint: 'Say where to meet.',
    },
    onSubmit: async plan => onSubmit(plan),
  });
}

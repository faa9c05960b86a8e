import type { LocalDate } from './local-date';
import { removeOccurrence, truncatePlan, type Plan } from './plan';

type PlansById = Record<string, Plan>;

/** One day of a plan, or the days of a series from `date` on. */
export interface PlanSelection {
  id: string;
  date: LocalDate;
  scope: 'day' | 'series';
}

function getSeriesId(plans: PlansById, id: string): string {
  return plans[id]?.repeat?.seriesId ?? id;
}

function listSeriesParts(plans: PlansById, id: string): [string, Plan][] {
  return Object.entries(plans).filter(([partId]) => getSeriesId(plans, partId) === getSeriesId(plans, id));
}

/** Returns what remains of each plan that has selected days. The past days of a series never change. */
export function removeSelection(
  plans: PlansById,
  { id, date, scope }: PlanSelection,
  today: LocalDate,
): { id: string; body: Plan | null }[] {
  const selectedPlan = plans[id];
  if (!selectedPlan) return [];
  if (scope === 'day') return [{ id, body: removeOccurrence(selectedPlan, date) }];
  return listSeriesParts(plans, id).map(([partId, part]) => ({
    id: partId,
    body: truncatePlan(part, date > today ? date : today),
  }));
}

/** Makes `plan` the next part of the series of the plan `id`. It keeps the series' end, unless it starts after that. */
export function continueSeries(plans: PlansById, id: string, plan: Plan): Plan {
  if (!plan.repeat) return plan;
  const lastDates = listSeriesParts(plans, id).map(([, { repeat }]) => repeat?.lastDate ?? null);
  const seriesEnd = lastDates.includes(null) ? null : lastDates.sort().at(-1);
  const lastDate = seriesEnd && seriesEnd >= plan.date ? seriesEnd : null;
  return { ...plan, repeat: { ...plan.repeat, seriesId: getSeriesId(plans, id), lastDate } };
}

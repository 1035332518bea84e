const PERCENT_MARKS = [25, 50, 75];
const DISTANCE_MARKS_M = [1000, 500, 200, 100];
// A mark is reached when the rounded figure first reads as the mark.
const HALF_A_PERCENT = 0.5;
const HALF_A_DISTANCE_STEP_M = 5;
const COINCIDING_M = 15;

/** The distances remaining below which Report speaks. Of two that coincide, the later stands. */
export function milestonesFor(tripM: number): number[] {
  const marks = [
    ...PERCENT_MARKS.map(
      percent => tripM * (1 - (percent - HALF_A_PERCENT) / 100),
    ),
    ...DISTANCE_MARKS_M.map(metres => metres + HALF_A_DISTANCE_STEP_M),
  ]
    .filter(metres => metres < tripM - COINCIDING_M)
    .sort((a, b) => b - a);
  return marks.filter(
    (metres, index) => metres - (marks[index + 1] ?? -Infinity) > COINCIDING_M,
  );
}

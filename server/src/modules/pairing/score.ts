const ZERO_SCORE_COEFFICIENT = 0.25;
const GOAL_BONUS = 10;
const UNREADY_PENALTY = 20;

export type ScoreFactors = { coefficient: number; meetsGoal: boolean; isFemaleUnready: boolean };

/** Ranges from −20 to 110; candidates are ranked on this value. */
export function calculateRawScore({ coefficient, meetsGoal, isFemaleUnready }: ScoreFactors) {
  const kinshipScore = 100 * (1 - Math.min(coefficient / ZERO_SCORE_COEFFICIENT, 1));
  return kinshipScore + (meetsGoal ? GOAL_BONUS : 0) - (isFemaleUnready ? UNREADY_PENALTY : 0);
}

export function clampScore(rawScore: number): number {
  return Math.min(Math.max(rawScore, 0), 100);
}

export function GoalSpendingScreen() {
  return null;
}

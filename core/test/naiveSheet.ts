// The rules in their plainest form, sharing no code with core and working everything out afresh each time.
// Scores are whole tenths here, so that sums are exact.

const listOf = (value) => (value === null ? [] : [value].flat());
const isFilled = (value) => listOf(value).some((each) => each.trim() !== '');
const tenths = (points) => Math.round((points ?? 0) * 10);
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

export function naiveSheet({ sections }) {
  const byOrder = (entries) => [...entries].sort((one, other) => one.order - other.order);
  const bySection = byOrder(sections).map((section) => byOrder(section.questions));
  const questions = bySection.flat();
  const entries = new Map();
  const valueOf = ({ id }) => entries.get(id)?.value ?? null;

  function isVisible({ showIf }) {
    if (!showIf) return true;
    const parent = questions.find(({ id }) => id === showIf.questionId);
    const value = valueOf(parent);
    if (!isVisible(parent) || !isFilled(value)) return false;
    if (parent.type === 'number') return Number(value) === Number(showIf.equals);
    return listOf(value).some((each) => each.trim() === showIf.equals.trim());
  }

  function earned(question) {
    const chosen = question.options.filter(({ value }) => listOf(valueOf(question)).includes(value));
    const total = sum(chosen.map(({ score }) => tenths(score)));
    return question.type === 'checkbox' ? Math.min(total, tenths(question.maxScore)) : total;
  }

  function tally(scope) {
    const visible = scope.filter(isVisible);
    return {
      visible: visible.length,
      answered: visible.map(valueOf).filter(isFilled).length,
      score: sum(visible.map(earned)) / 10,
      maxScore: sum(visible.map(({ maxScore }) => tenths(maxScore))) / 10,
    };
  }

  const blocks = (question) => entries.get(question.id)?.wrong || (question.mandatory && !isFilled(valueOf(question)));
  const ids = (some) => some.map(({ id }) => id);

  return {
    entries,
    clearHidden() {
      const holdsSomething = (question) => valueOf(question)?.length || entries.get(question.id)?.typed;
      const cleared = ids(questions.filter((question) => !isVisible(question) && holdsSomething(question)));
      for (const id of cleared) entries.delete(id);
      return cleared;
    },
    view: () => ({
      visible: ids(questions.filter(isVisible)),
      blocking: ids(questions.filter(isVisible).filter(blocks)),
      values: questions.map((question) => (valueOf(question)?.length ? valueOf(question) : null)),
      tally: tally(questions),
      sections: bySection.map(tally),
    }),
  };
}

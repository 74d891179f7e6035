"""Answers a blank that has a list of options."""

from collections.abc import Sequence

from grammar.blanks.trials import Trial, Worksheet
from grammar.results import BlankAnswer, BlankReason


def choose_option(worksheet: Worksheet, index: int, options: Sequence[str]) -> BlankAnswer | None:
    trials = [Trial(worksheet, index, option) for option in options]
    fitting = [trial for trial in trials if not (trial.has_mistake or trial.has_local_finding)]
    if not fitting:
        return None
    scope = fitting[0].scope
    if scope is None:
        is_only = len(fitting) == 1 and fitting[0].is_verified
        return BlankAnswer(fitting[0].filler, BlankReason.ONLY_OPTION) if is_only else None
    inference = fitting[0].infer_tense(scope)
    ranked = [trial for tense in inference.tenses for trial in fitting if trial.tense is tense]
    is_decisive = inference.reason is not BlankReason.AMBIGUOUS and (
        sum(trial.tense is ranked[0].tense for trial in ranked) == 1
    )
    if is_decisive:
        return _describe_choice(ranked, inference.reason, inference.trigger)
    reason = BlankReason.ONLY_OPTION if len(fitting) == 1 else BlankReason.AMBIGUOUS
    return _describe_choice(fitting, reason, "")


def _describe_choice(trials: list[Trial], reason: BlankReason, trigger: str) -> BlankAnswer:
    best, *others = trials
    verb, subject = (best.scope.plan.verb, best.scope.subject_text) if best.scope else ("", "")
    alternatives = tuple((trial.filler, trial.tense) for trial in others)
    return BlankAnswer(best.filler, reason, best.tense, verb, subject, trigger, alternatives)

"""Analyses a template with candidate fillers in its blanks."""

from grammar.blanks.inference import Inference, infer_tense
from grammar.blanks.templates import Template
from grammar.checking import inspect_text
from grammar.parsing.context import Context
from grammar.results import BlankReason
from grammar.rules.scopes import Scope, list_scopes
from grammar.tenses import Tense
from grammar.tokens import tokenize_text


class Worksheet:
    """A template with a filler in each blank. A blank in `unfilled` holds a placeholder."""

    def __init__(self, template: Template, fillers: list[str], tense: Tense | None) -> None:
        self.template = template
        self.fillers = fillers
        self.requested_tense = tense
        self.unfilled = set(range(len(fillers)))
        self.step_count = 0

    def fill_blank(self, index: int, filler: str) -> None:
        self.fillers[index] = filler
        self.unfilled.remove(index)


class Trial:
    """The analysis of a worksheet with `filler` in the blank at `index`."""

    def __init__(self, worksheet: Worksheet, index: int, filler: str) -> None:
        fillers = [*worksheet.fillers[:index], filler, *worksheet.fillers[index + 1 :]]
        text, starts = worksheet.template.fill(fillers)
        self.filler = filler
        self.indexes = range(starts[index], starts[index] + len(tokenize_text(filler)))
        self.context = Context(text, worksheet.step_count)
        sentences, findings = inspect_text(self.context)
        worksheet.step_count = self.context.step_count
        self.has_mistake = any(finding.rule for finding in findings)
        self.is_verified = not findings
        self.has_local_finding = any(
            finding.start < self.indexes.stop and self.indexes.start < finding.end
            for finding in findings
        )
        self.scopes = [
            item for item in list_scopes(self.context, sentences) if item.sentence.is_complete
        ]
        self.scope = next((item for item in self.scopes if self._is_in_chain(item)), None)
        self._requested_tense = worksheet.requested_tense
        self._placeholder_starts = {starts[other] for other in worksheet.unfilled}

    @property
    def tense(self) -> Tense | None:
        scope = self.scope
        return scope.plan.tense if scope and scope.clause.subject and not scope.plan.modal else None

    def infer_tense(self, scope: Scope) -> Inference:
        if self._requested_tense:
            return Inference((self._requested_tense,), BlankReason.REQUESTED_TENSE)
        filled = [
            other
            for other in self.scopes
            if other is not scope
            and other.clause.chain.verbs[0].position not in self._placeholder_starts
        ]
        return infer_tense(scope, filled)

    def _is_in_chain(self, scope: Scope) -> bool:
        return any(verb.position in self.indexes for verb in scope.clause.chain.verbs)

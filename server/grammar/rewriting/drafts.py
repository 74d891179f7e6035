"""The pending changes to a sentence, and the text that they produce."""

from grammar.edits import apply_edits
from grammar.parsing.syntax import Finding
from grammar.rules.scopes import Scope
from grammar.tenses import Form
from grammar.time_expressions import TimeExpression
from grammar.verb_plans import render_plan


class Draft:
    """`scopes[0]` is the main clause, and `plans[index]` is the new plan for `scopes[index]`.

    `removed` time expressions are deleted, and `suffix` is appended to the sentence.
    """

    def __init__(self, scopes: list[Scope]) -> None:
        self.context = scopes[0].context
        self.scopes = scopes
        self.plans = [scope.plan for scope in scopes]
        self.removed: list[TimeExpression] = []
        self.edits: list[Finding] = []
        self.suffix = ""

    def delete_expression(self, expression: TimeExpression) -> None:
        """Delete `expression`, with the comma that sets it off at the start of the sentence."""
        words, end = self.context.words, expression.end
        end += words[end] in {",", "!"} and words[expression.start - 1] == ""
        self.edits.append(Finding(expression.start, end))

    def render_text(self, form: Form) -> str:
        deleted = {edit.start for edit in self.edits if not edit.replacement}
        chains = []
        for scope, plan in zip(self.scopes, self.plans, strict=True):
            chain = scope.clause.chain
            adverbs = tuple(index for index in chain.adverbs if index not in deleted)
            if scope is self.scopes[0] or plan != scope.plan:
                clause = scope.clause._replace(chain=chain._replace(adverbs=adverbs))
                chains.append(render_plan(self.context, clause, plan))
        text = apply_edits(self.context, chains + self.edits).strip(' .!?"')
        body = " ".join("I" if word == "i" else word for word in f"{text} {self.suffix}".split())
        return body[:1].upper() + body[1:] + ("?" if form is Form.QUESTION else ".")

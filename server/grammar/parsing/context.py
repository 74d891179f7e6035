"""The tokens of one text, with the parser's memo table and work limit."""

from collections.abc import Callable, Hashable, Iterable
from functools import wraps
from typing import Any, Concatenate, ParamSpec, Protocol, TypeVar

from grammar.lexicon import Entry
from grammar.tokens import SENTENCE_TERMINATORS, Token, normalize_text, tokenize_text

MAX_STEP_COUNT = 2500
_LOOKAHEAD = 6


class _Costed(Protocol):
    @property
    def cost(self) -> float: ...


Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")
Candidate = TypeVar("Candidate", bound=_Costed)


class StepLimitError(Exception):
    """The text needs more than MAX_STEP_COUNT parser steps."""


class Context:
    """`tokens` and `words` are padded with empty tokens, so lookahead and index -1 are safe."""

    def __init__(self, text: str, step_count: int = 0) -> None:
        """`step_count` carries over the work already spent on earlier versions of the text."""
        self.text = normalize_text(text)
        tokens = tokenize_text(self.text)
        self.token_count = len(tokens)
        self.tokens = tokens + [Token("", "", len(self.text), len(self.text), Entry())] * _LOOKAHEAD
        self.words = [token.word for token in self.tokens]
        self.memo: dict[Hashable, Any] = {}
        self.step_count = step_count

    def count_steps(self, step_count: int) -> None:
        self.step_count += step_count
        if self.step_count > MAX_STEP_COUNT:
            raise StepLimitError(f"parsing exceeded MAX_STEP_COUNT={MAX_STEP_COUNT}")

    def get_text(self, start: int, end: int) -> str:
        return self.text[self.tokens[start].start : self.tokens[end - 1].end] if end > start else ""

    def find_terminator(self, start: int) -> str:
        """Return the punctuation that ends the sentence at `start`, or an empty string."""
        return next(word for word in self.words[start:] if word in SENTENCE_TERMINATORS)

    def is_clitic(self, index: int) -> bool:
        token = self.tokens[index]
        return index > 0 and token.start == self.tokens[index - 1].end and token.text[-1:].isalpha()


def memoize(
    parse: Callable[Concatenate[Context, Parameters], Iterable[Result]],
) -> Callable[Concatenate[Context, Parameters], list[Result]]:
    """Cache a parsing function's results in its context, and count them as steps."""

    @wraps(parse)
    def parse_once(
        context: Context, /, *args: Parameters.args, **kwargs: Parameters.kwargs
    ) -> list[Result]:
        key = (parse, args, *kwargs.items())
        results: list[Result] | None = context.memo.get(key)
        if results is None:
            context.count_steps(1)
            results = context.memo[key] = list(parse(context, *args, **kwargs))
        context.count_steps(len(results))
        return results

    return parse_once


def keep_cheapest(
    candidates: Iterable[Candidate], get_key: Callable[[Candidate], Hashable]
) -> list[Candidate]:
    cheapest: dict[Hashable, Candidate] = {}
    for candidate in candidates:
        key = get_key(candidate)
        if key not in cheapest or candidate.cost < cheapest[key].cost:
            cheapest[key] = candidate
    return list(cheapest.values())

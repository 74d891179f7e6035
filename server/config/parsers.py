from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_NESTING_DEPTH = 16
NESTING_MESSAGE = f"JSON body is nested too deeply; the limit is {MAX_NESTING_DEPTH} levels."


def exceeds_depth(value: Any, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(exceeds_depth(child, max_depth - 1) for child in children)


class BoundedJSONParser(JSONParser):
    """JSONParser that rejects bodies nested deeply enough to exhaust the stack later."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError(NESTING_MESSAGE) from error
        if exceeds_depth(data, MAX_NESTING_DEPTH):
            raise ParseError(NESTING_MESSAGE)
        return data

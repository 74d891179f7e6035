from io import BytesIO

import pytest
from rest_framework.exceptions import ParseError

from config.parsers import MAX_NESTING_DEPTH, BoundedJSONParser


def parse_nested_objects(depth):
    return BoundedJSONParser().parse(BytesIO(b'{"a":' * depth + b"1" + b"}" * depth))


def test_body_at_the_nesting_limit_is_parsed():
    assert "a" in parse_nested_objects(MAX_NESTING_DEPTH)


@pytest.mark.parametrize("depth", [MAX_NESTING_DEPTH + 1, 10_000])
def test_deeply_nested_body_is_rejected(depth):
    with pytest.raises(ParseError, match="nested too deeply"):
        parse_nested_objects(depth)

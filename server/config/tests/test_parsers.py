from io import BytesIO

import pytest
from rest_framework.exceptions import ParseError

from config.parsers import BoundedJSONParser, RequestTooLargeError


def test_oversized_body_is_rejected(settings):
    body = b" " * (settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)

    with pytest.raises(RequestTooLargeError):
        BoundedJSONParser().parse(BytesIO(body))


def test_deeply_nested_body_is_rejected():
    with pytest.raises(ParseError, match="nested too deeply"):
        BoundedJSONParser().parse(BytesIO(b"[" * 50_000))

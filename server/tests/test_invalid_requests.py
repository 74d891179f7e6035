import json

import pytest

from tests.support import QUESTION_BODY, get_error

JSON_HEADERS = {"Content-Type": "application/json"}
BODIES = {
    "/tutor": QUESTION_BODY,
    "/tutor/reports": {"reason": "wrong", "sourceId": "model"},
    "/purchases": {"store": "apple", "receipt": "a.b.c"},
    "/stores/apple/notifications": {"signedPayload": "a.b.c"},
}
FIELDS = [(path, field) for path, body in BODIES.items() for field in body]


def post_with_field(http_client, path, field, value_json):
    content = json.dumps({**BODIES[path], field: None}).replace("null", value_json)
    return http_client.post(path, content=content, headers=JSON_HEADERS)


@pytest.mark.parametrize("path", BODIES)
@pytest.mark.parametrize("size", [64 * 1024 + 1, 2_000_000])
def test_oversized_body_returns_413(http_client, path, size):
    response = http_client.post(path, content=b" " * size, headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


def test_oversized_url_returns_414(http_client):
    assert get_error(http_client.get("/packs?" + "a" * 5000)) == (414, "request_too_large")


def test_oversized_header_returns_431(http_client):
    response = http_client.get("/packs", headers={"Accept-Language": "a" * 9000})

    assert get_error(response) == (431, "request_too_large")


def test_too_many_query_parameters_return_400(http_client):
    response = http_client.get("/packs/presentSimple?" + "a&" * 1500)

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize("depth", [100, 900, 950, 30_000])
def test_deeply_nested_value_returns_400(http_client, depth):
    response = post_with_field(http_client, "/tutor", "lang", "[" * depth + "]" * depth)

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize(("path", "field"), FIELDS)
@pytest.mark.parametrize("value_json", [r'"a\u0000"', r'"a\ud800"'])
def test_nul_or_lone_surrogate_returns_400(http_client, path, field, value_json):
    assert get_error(post_with_field(http_client, path, field, value_json)) == (400, "invalid")


@pytest.mark.parametrize("value_json", ["NaN", "9" * 5000, "'en'"], ids=lambda value: value[:5])
def test_unparsable_value_returns_400(http_client, value_json):
    response = post_with_field(http_client, "/tutor", "lang", value_json)

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize("encoding", ["big5", "utf-16"])
def test_body_that_is_not_utf8_returns_400(http_client, encoding):
    content = json.dumps({"question": "時態", "lang": "zh-Hant"}, ensure_ascii=False).encode(
        encoding
    )

    response = http_client.post("/tutor", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize(
    "parameter",
    ["charset=UTF-8", "charset=hex", "charset=idna", "charset=utf-16", "charset*=unknown''%41"],
)
def test_content_type_parameter_is_ignored(http_client, parameter):
    headers = {"Content-Type": f"application/json; {parameter}"}

    assert http_client.post("/tutor?a=%41", json=QUESTION_BODY, headers=headers).status_code == 200


@pytest.mark.parametrize("accept", ["text/html", "application/json; charset*=unknown''%41"])
def test_unusable_accept_header_returns_406(http_client, accept):
    response = http_client.get("/packs", headers={"Accept": accept})

    assert get_error(response) == (406, "not_acceptable")


@pytest.mark.parametrize(
    "content_type", ["application/x-www-form-urlencoded", "multipart/form-data"]
)
def test_form_body_returns_415(http_client, content_type):
    response = http_client.post("/tutor", content="a=b", headers={"Content-Type": content_type})

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("path", ["/packs/%00", "/packs/%ED%A0%80", "/packs/%FF", "/audio/%00.mp3"])
def test_wrongly_encoded_path_returns_404(http_client, path):
    assert get_error(http_client.get(path)) == (404, "not_found")


def test_malformed_http_returns_400(http_client):
    assert get_error(http_client.request("G#T", "/health")) == (400, "bad_request")


def test_unknown_host_returns_400(http_client):
    assert get_error(http_client.get("/packs", headers={"Host": "localhost"})) == (
        400,
        "bad_request",
    )

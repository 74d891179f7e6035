from dataclasses import replace

import jwt
import pytest

from subscriptions.tests.mock_apple import build_transaction, generate_chain, get_milliseconds
from tests.support import get_error

INVALID_RECEIPT = (400, "invalid_receipt")


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "app.other"},
        {"bundleId": "app.TenseHop"},
        {"productId": "app.tensehop.lifetime"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
        {"signedDate": None},
    ],
    ids=str,
)
def test_signed_transaction_with_a_wrong_field_is_rejected(app, app_store, fields):
    response = app.post_transaction(app_store.sign_transaction(**fields))

    assert get_error(response) == INVALID_RECEIPT


def test_wrong_root_is_rejected(app, app_store):
    jws = generate_chain().sign_payload(build_transaction())

    assert get_error(app.post_transaction(jws)) == INVALID_RECEIPT


@pytest.mark.parametrize("foreign_certificate_count", [1, 2])
def test_certificate_from_another_issuer_is_rejected(app, app_store, foreign_certificate_count):
    chain = generate_chain()
    trusted_certificates = app_store.chain.certificates[foreign_certificate_count:]
    chain.certificates[foreign_certificate_count:] = trusted_certificates

    response = app.post_transaction(chain.sign_payload(build_transaction()))

    assert get_error(response) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "options", [{"leaf_oid": None}, {"intermediate_oid": None}, {"is_ca": False}], ids=str
)
def test_other_chain_under_the_trusted_root_is_rejected(app, settings, options):
    chain = generate_chain(**options)
    settings.APPLE_ROOT_SHA256 = chain.get_root_sha256()

    response = app.post_transaction(chain.sign_payload(build_transaction()))

    assert get_error(response) == INVALID_RECEIPT


def test_signature_by_another_key_is_rejected(app, app_store):
    chain = replace(app_store.chain, signing_key=generate_chain().signing_key)

    response = app.post_transaction(chain.sign_payload(build_transaction()))

    assert get_error(response) == INVALID_RECEIPT


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
def test_unsigned_or_symmetric_jws_is_rejected(app, app_store, algorithm, key):
    claims = build_transaction(signedDate=get_milliseconds())
    jws = jwt.encode(claims, key, algorithm, app_store.chain.build_headers())

    assert get_error(app.post_transaction(jws)) == INVALID_RECEIPT


@pytest.mark.parametrize("days", [-731, 731])
def test_signed_date_outside_the_certificate_validity_is_rejected(app, app_store, days):
    jws = app_store.sign_transaction(signedDate=get_milliseconds(days))

    assert get_error(app.post_transaction(jws)) == INVALID_RECEIPT


@pytest.mark.parametrize("x5c", [None, "abc", [], [1, 2, 3], ["é", "", ""], ["AAAA"] * 3], ids=str)
def test_malformed_x5c_is_rejected(app, app_store, x5c):
    jws = jwt.encode(build_transaction(), app_store.chain.signing_key, headers={"x5c": x5c})

    assert get_error(app.post_transaction(jws)) == INVALID_RECEIPT


def test_truncated_certificate_is_rejected(app, app_store):
    app_store.chain.certificates[0] = app_store.chain.certificates[0][:-10]

    assert get_error(app.post_transaction(app_store.sign_transaction())) == INVALID_RECEIPT


@pytest.mark.parametrize("receipt", ["receipt", "a.b.c", "..", "收據.收據.收據"])
def test_text_that_is_not_a_jws_is_rejected(app, receipt):
    assert get_error(app.post_transaction(receipt)) == INVALID_RECEIPT

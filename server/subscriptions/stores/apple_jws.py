"""Verifies that Apple signed a JWS: a transaction, renewal info or a notification."""

from base64 import b64decode
from datetime import datetime
from hashlib import sha256
from typing import TypeVar, cast

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from django.conf import settings
from pydantic import ValidationError

from subscriptions.errors import InvalidReceiptError
from subscriptions.stores.apple_payloads import SignedPayload

LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
CERTIFICATE_ERRORS = (
    InvalidSignature,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)

PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def verify_jws(jws: str, model: type[PayloadT]) -> PayloadT:
    """Return the payload of `jws` as `model`, or raise InvalidReceiptError."""
    try:
        chain = verify_chain(jwt.get_unverified_header(jws).get("x5c"))
        leaf_key = cast(EllipticCurvePublicKey, chain[0].public_key())
        claims = jwt.decode(jws, jwt.Key.load(leaf_key, "ES256"))
        payload = model.model_validate(claims)
    except (jwt.PyJWTError, RecursionError):
        raise InvalidReceiptError("The value is not a JWS with a valid ES256 signature.") from None
    except ValidationError as error:
        fields = ", ".join(".".join(map(str, item["loc"])) for item in error.errors())
        raise InvalidReceiptError(f"The JWS payload has invalid fields: {fields}.") from None
    if not all(is_valid_at(certificate, payload.signed_date) for certificate in chain):
        raise InvalidReceiptError("An x5c certificate was not valid at signedDate.")
    return payload


def verify_chain(x5c: object) -> list[x509.Certificate]:
    """Return the leaf, intermediate and root certificates of the `x5c` header."""
    if not isinstance(x5c, list) or len(x5c) != 3:
        raise InvalidReceiptError("The JWS header x5c must hold 3 certificates.")
    try:
        encodings = [b64decode(entry, validate=True) for entry in x5c]
        if sha256(encodings[2]).hexdigest() != settings.APPLE_ROOT_SHA256:
            raise InvalidReceiptError("The x5c root certificate is not Apple's.")
        leaf, intermediate, root = map(x509.load_der_x509_certificate, encodings)
        intermediate.verify_directly_issued_by(root)
        leaf.verify_directly_issued_by(intermediate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)
        leaf.extensions.get_extension_for_oid(LEAF_MARKER_OID)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise InvalidReceiptError("The x5c intermediate certificate is not a CA.")
    except CERTIFICATE_ERRORS:
        raise InvalidReceiptError("x5c is not an App Store certificate chain.") from None
    return [leaf, intermediate, root]


def is_valid_at(certificate: x509.Certificate, time: datetime) -> bool:
    return certificate.not_valid_before_utc <= time <= certificate.not_valid_after_utc

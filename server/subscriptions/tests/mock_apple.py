"""A generated certificate chain and a mock App Store Server API."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from django.utils import timezone

from subscriptions.stores.apple_payloads import AppleStatus

ORIGINAL_TRANSACTION_ID = "2000000000000001"
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def get_milliseconds(days=0):
    return int((timezone.now() + timedelta(days=days)).timestamp() * 1000)


def export_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def issue_certificate(name, key, issuer_name, issuer_key, *, is_ca, oid=None):
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(timezone.now() - timedelta(days=730))
        .not_valid_after(timezone.now() + timedelta(days=730))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384()).public_bytes(serialization.Encoding.DER)


@dataclass
class CertificateChain:
    certificates: list[bytes]
    signing_key: jwt.Key

    def get_root_sha256(self):
        return sha256(self.certificates[-1]).hexdigest()

    def build_headers(self):
        return {"x5c": [b64encode(certificate).decode() for certificate in self.certificates]}

    def sign_payload(self, payload):
        claims = {"signedDate": get_milliseconds(), **payload}
        return jwt.encode(claims, self.signing_key, headers=self.build_headers())


def generate_chain(*, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, is_ca=True):
    root_key, issuer_key = (ec.generate_private_key(ec.SECP384R1()) for _ in range(2))
    leaf_key = ec.generate_private_key(ec.SECP256R1())
    certificates = [
        issue_certificate("Leaf", leaf_key, "Issuer", issuer_key, is_ca=False, oid=leaf_oid),
        issue_certificate(
            "Issuer", issuer_key, "Root", root_key, is_ca=is_ca, oid=intermediate_oid
        ),
        issue_certificate("Root", root_key, "Root", root_key, is_ca=True),
    ]
    return CertificateChain(certificates, jwt.Key.load(leaf_key, "ES256"))


def build_transaction(*, expires_in_days=30, **fields):
    return {
        "originalTransactionId": ORIGINAL_TRANSACTION_ID,
        "bundleId": "app.tensehop",
        "productId": "app.tensehop.monthly",
        "environment": "Production",
        "purchaseDate": get_milliseconds(expires_in_days - 30),
        "expiresDate": get_milliseconds(expires_in_days),
        **fields,
    }


class MockAppStore:
    def __init__(self, httpserver):
        self.httpserver = httpserver
        self.chain = generate_chain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())

    def sign_transaction(self, **fields):
        return self.chain.sign_payload(build_transaction(**fields))

    def build_status(self, status, renewal_info=None, **transaction_fields):
        renewal_info = {"autoRenewStatus": 1, **(renewal_info or {})}
        return {
            "status": status,
            "signedTransactionInfo": self.sign_transaction(**transaction_fields),
            "signedRenewalInfo": self.chain.sign_payload(renewal_info),
        }

    def sign_notification(self, notification_type, status=AppleStatus.ACTIVE, data=None, **fields):
        data = {
            "bundleId": "app.tensehop",
            "environment": "Production",
            **self.build_status(status, **fields),
            **(data or {}),
        }
        return self.chain.sign_payload({"notificationType": notification_type, "data": data})

    def set_status(self, status=AppleStatus.ACTIVE, **fields):
        item = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            **self.build_status(status, **fields),
        }
        host = "sandbox" if fields.get("environment") == "Sandbox" else "production"
        self.set_response({"data": [{"lastTransactions": [item]}]}, host=host)

    def set_response(self, body, status_code=200, host="production"):
        self.httpserver.clear_all_handlers()
        self.httpserver.expect_request(
            f"/{host}/inApps/v1/subscriptions/{ORIGINAL_TRANSACTION_ID}", method="GET"
        ).respond_with_json(body, status_code)

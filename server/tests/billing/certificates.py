"""A certificate chain with the structure of Apple's, and JWS signed by it."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


def create_key():
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def create_certificate(name, key, issuer_name, issuer_key, *, is_ca, oid=None):
    now = datetime.now(UTC)
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=365))
        .not_valid_after(now + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384())


class SigningChain:
    def __init__(
        self,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        is_intermediate_ca=True,
    ):
        root_key, ca_key, self.key = create_key(), create_key(), create_key()
        self.root = create_certificate("Root", root_key, "Root", root_key, is_ca=True)
        self.certificates = [
            create_certificate("Leaf", self.key, "CA", ca_key, is_ca=False, oid=leaf_oid),
            create_certificate(
                "CA", ca_key, "Root", root_key, is_ca=is_intermediate_ca, oid=intermediate_oid
            ),
            self.root,
        ]

    def sign_payload(self, payload, algorithm="ES256"):
        x5c = [b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.certificates]
        return jwt.encode(payload, self.key, algorithm, {"x5c": x5c})

"""The App Store's JWS format: ES256, with the certificate chain in the x5c header."""

from base64 import b64decode
from collections.abc import Collection
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import AwareDatetime

from liasse.billing.verifier import InvalidReceiptError
from liasse.schemas import ApiModel

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    x509.ExtensionNotFound,
    TypeError,
    ValueError,
)


class SignedPayload(ApiModel):
    # Apple's dates are Unix milliseconds, which pydantic recognizes by their magnitude.
    signed_date: AwareDatetime


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def decode_signed_data(
    token: str, model: type[PayloadT], root_certificates: Collection[x509.Certificate]
) -> PayloadT:
    try:
        chain = _load_chain(token)
        public_key = (
            chain[0].public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        )
        payload = model.model_validate(jwt.decode(token, public_key, ["ES256"]))
        _verify_chain(chain, root_certificates, payload.signed_date)
    except _VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"JWS verification raised {type(error).__name__}.") from error
    return payload


def _load_chain(token: str) -> list[x509.Certificate]:
    entries = jwt.get_unverified_header(token).get("x5c")
    if not isinstance(entries, list) or len(entries) != 3:
        raise InvalidReceiptError("The x5c header must hold 3 certificates.")
    return [x509.load_der_x509_certificate(b64decode(entry, validate=True)) for entry in entries]


def _verify_chain(
    chain: list[x509.Certificate],
    root_certificates: Collection[x509.Certificate],
    signed_at: datetime,
) -> None:
    leaf, intermediate, root = chain
    if root not in root_certificates:
        raise InvalidReceiptError("The chain does not end at a configured root certificate.")
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidReceiptError("The intermediate certificate is not a CA.")
    # A restored transaction may be older than Apple's current leaf certificate.
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidReceiptError("A certificate was not valid at signedDate.")

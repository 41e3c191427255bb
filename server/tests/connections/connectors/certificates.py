from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from tests.billing.certificates import encode_private_key


@dataclass
class Identity:
    """`path` holds both the key and its certificate."""

    path: Path
    public_key: rsa.RSAPublicKey


def create_loopback_identity(path):
    """A self-signed certificate for 127.0.0.1, which a peer trusts by using it as its CA."""
    key = rsa.generate_private_key(65537, 2048)
    name = x509.Name.from_rfc4514_string(f"CN={path.stem}")
    now, day = datetime.now(UTC), timedelta(days=1)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - day, now + day)
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, SHA256())
    )
    path.write_text(encode_private_key(key) + certificate.public_bytes(Encoding.PEM).decode())
    return Identity(path, key.public_key())
